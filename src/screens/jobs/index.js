import { CompleteJobScreen } from './CompleteJobScreen';
import { JobDayScreen } from './JobDayScreen';
import { JobFormScreen } from './JobFormScreen';
import { JobScreen } from './JobScreen';
import { JobsScreen } from './JobsScreen';
import { RatingsScreen } from './RatingsScreen';
import { RepairLinkScreen } from './RepairLinkScreen';
import { ScheduleJobScreen } from './ScheduleJobScreen';

export const jobsScreens = {
  Jobs: JobsScreen,
  Job: JobScreen,
  JobForm: JobFormScreen,
  ScheduleJob: ScheduleJobScreen,
  CompleteJob: CompleteJobScreen,
  JobDay: JobDayScreen,
  Ratings: RatingsScreen,
  RepairLink: RepairLinkScreen,
};
