import { Fact } from '../../components/Facts';
import { ProgressBar } from '../../components/ProgressBar';

const PROGRESS = {
  draft: { label: 'To be submitted', fraction: 0.25 },
  rejected: { label: 'Needs a decision', fraction: 0.25 },
  submitted: { label: 'Awaiting approval', fraction: 0.5 },
  approved: { label: 'Awaiting payment', fraction: 0.75 },
  settled: { label: 'Paid by the scheme', fraction: 1 },
};
const CLOSED = { label: 'Not paid by the scheme', fraction: 0 };

export function ProgressFact({ stage }) {
  const { label, fraction } = PROGRESS[stage] ?? CLOSED;
  return (
    <Fact label={label}>
      <ProgressBar fraction={fraction} />
    </Fact>
  );
}
