import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card';
import { TileGrid } from '../../../components/TileGrid';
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
  const tiles = steps.map(({ opens, asks, ...look }) => ({
    ...look,
    onPress: asks ? questions[asks].open : () => navigation.push(...opens),
  }));

  if (steps.length === 0) return null;
  return (
    <>
      <Card>
        <TileGrid tiles={tiles} />
      </Card>
      <CloseDialog toggle={questions.close} document={document} />
      <VoidDialog toggle={questions.void} document={document} />
    </>
  );
}
