import { STAGE_LABELS } from '@nameplate/common/subsidy';
import { Pill } from '../../components/Pill';

const TONES = {
  submitted: 'waiting',
  approved: 'neutral',
  settled: 'good',
  rejected: 'bad',
};

export function StagePill({ stage }) {
  return <Pill tone={TONES[stage] ?? 'quiet'} label={STAGE_LABELS[stage]} />;
}
