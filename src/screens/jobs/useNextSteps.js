import { JOB_TYPE_LABELS, canTakeStep } from '@nameplate/common/jobs';
import { useNavigation } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import { api } from '../../api/client';
import { useSave } from '../../api/useSave';
import { useSession } from '../../store/session';
import { shareText } from '../../utils/handOver';

/** The pair of buttons at the foot of a job: whatever moves it on, if this user may. */
export function useNextSteps(job) {
  const { navigate } = useNavigation();
  const { user, company } = useSession();
  const starting = useSave(() => api.post(`/jobs/${job.id}/start`), {
    done: 'Job started',
  });
  if (!job) return {};

  const step = (name, label, onPress) =>
    canTakeStep(user, job, name) && { label, onPress };
  const schedule = label =>
    step('schedule', label, () => navigate('ScheduleJob', { job }));
  const start = step('start', 'Start', starting.mutate);
  const work = JOB_TYPE_LABELS[job.type].toLowerCase();
  const askForRating = job.ratingUrl && {
    label: 'Share rating link',
    icon: Share2,
    onPress: () =>
      shareText(`How was your ${work}? Tell ${company.name}: ${job.ratingUrl}`),
  };

  return {
    requested: { primary: schedule('Schedule') },
    scheduled: {
      secondary: schedule('Reschedule'),
      primary: start && { ...start, isBusy: starting.isPending },
    },
    in_progress: {
      secondary: schedule('Reschedule'),
      primary: step('complete', 'Complete', () =>
        navigate('CompleteJob', { job }),
      ),
    },
    done: { primary: askForRating },
    cancelled: {},
  }[job.status];
}
