import { lastStandingStep } from '@nameplate/common/subsidy';
import BadgeX from 'lucide-react-native/icons/badge-x';
import { Banner } from '../../components/Banner';
import { ListRow, RowCard } from '../../components/ListRow';
import { useFormat } from '../../utils/useFormat';
import { STEP_WORDS } from './steps';

/** Why the scheme said no, and the `actions` that put the amount on someone else. */
export function Rejection({ claim, actions, onChoose }) {
  const amount = useFormat().money(claim.subsidyAmount);
  return (
    <>
      <Banner icon={BadgeX} tone="bad">
        {lastStandingStep(claim).note || 'The scheme rejected this claim.'}
      </Banner>
      <RowCard>
        {actions.map(action => {
          const { icon, label, effect } = STEP_WORDS[action];
          return (
            <ListRow
              key={action}
              icon={icon}
              title={label}
              note={effect(amount)}
              onPress={() => onChoose(action)}
            />
          );
        })}
      </RowCard>
    </>
  );
}
