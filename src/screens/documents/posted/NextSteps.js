import { useNavigation } from '@react-navigation/native';
import { AreaGrid } from '../../../components/AreaGrid';
import { Card } from '../../../components/Card';
import { useSession } from '../../../store/session';
import { useToggle } from '../../../utils/useToggle';
import { CloseDialog } from './CloseDialog';
import { VoidDialog } from './VoidDialog';
import { stepsOf } from './steps';

export function NextSteps({ document }) {
  const navigation = useNavigation();
  const steps = stepsOf(
    document,
    useSession(session => session.user),
  );
  const questions = { close: useToggle(), void: useToggle() };

  function take(label) {
    const { opens, asks } = steps.find(step => step.label === label);
    if (asks) questions[asks].open();
    else navigation.push(...opens);
  }

  if (steps.length === 0) return null;
  return (
    <>
      <Card>
        <AreaGrid
          areas={steps.map(step => ({ ...step, screen: step.label }))}
          onOpen={take}
        />
      </Card>
      <CloseDialog toggle={questions.close} document={document} />
      <VoidDialog toggle={questions.void} document={document} />
    </>
  );
}
