import { JOB_STATUS_LABELS } from '@nameplate/common/jobs';
import { Pill } from '../../components/Pill';

const TONES = {
  requested: 'waiting',
  scheduled: 'neutral',
  in_progress: 'neutral',
  done: 'good',
  cancelled: 'quiet',
};

export function JobStatusPill({ job: { status, hasClash } }) {
  return hasClash ? (
    <Pill label="Clash" tone="bad" />
  ) : (
    <Pill label={JOB_STATUS_LABELS[status]} tone={TONES[status]} />
  );
}
