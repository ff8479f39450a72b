import { stacked } from '@nameplate/common/prose';
import { lastStandingStep, hasRoleFor } from '@nameplate/common/subsidy';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { api } from '../../api/client';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow, RowCard } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { SectionTitle } from '../../components/SectionTitle';
import { useSession } from '../../store/session';
import { useFormat } from '../../utils/useFormat';
import { STEP_WORDS } from './steps';

function UndoDialog({ claim, step, onClose }) {
  return (
    <ConfirmDialog
      toggle={{ isOpen: true, close: onClose }}
      icon={Undo2}
      tone="waiting"
      title={`Undo “${STEP_WORDS[step.action].done}”?`}
      message="The claim goes back one step. Any money that the step moved is reversed, dated today."
      confirmLabel="Undo step"
      write={() =>
        api.post(`/subsidy-orders/${claim.id}/undo`, { stepId: step.id })
      }
      done="Step undone"
    />
  );
}

function Step({ step, onUndo }) {
  const { icon, done } = STEP_WORDS[step.action];
  const format = useFormat();
  const note = stacked(
    `${format.dateTime(step.createdAt)} · ${step.createdByName}`,
    step.note,
    step.undoneAt &&
      `Undone on ${format.date(step.undoneAt)} by ${step.undoneByName}`,
  );
  return (
    <ListRow
      icon={icon}
      title={done}
      note={note}
      aside={
        step.undoneAt ? (
          <Pill tone="quiet" label="Undone" />
        ) : (
          onUndo && <Button kind="soft" label="Undo" onPress={onUndo} />
        )
      }
    />
  );
}

export function ClaimHistory({ claim }) {
  const user = useSession(session => session.user);
  const format = useFormat();
  const [undoing, setUndoing] = useState(null);
  const mayUndo = step =>
    step === lastStandingStep(claim) && hasRoleFor(user, step.action);
  return (
    <>
      <SectionTitle>History</SectionTitle>
      <RowCard>
        <ListRow
          icon={BadgePercent}
          title="Claim opened"
          note={format.dateTime(claim.createdAt)}
        />
        {claim.steps.map(step => (
          <Step
            key={step.id}
            step={step}
            onUndo={mayUndo(step) && (() => setUndoing(step))}
          />
        ))}
      </RowCard>
      {undoing && (
        <UndoDialog
          claim={claim}
          step={undoing}
          onClose={() => setUndoing(null)}
        />
      )}
    </>
  );
}
