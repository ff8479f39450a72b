import { ServiceLivesScreen } from './ServiceLivesScreen';
import { CallListScreen } from './calls/CallListScreen';
import { CallScreen } from './calls/CallScreen';
import { OverviewScreen } from './overview/OverviewScreen';
import { InsightScreen } from './report/InsightScreen';
import { SavedInsightsScreen } from './report/SavedInsightsScreen';
import { SegmentFormScreen } from './segments/SegmentFormScreen';
import { SegmentScreen } from './segments/SegmentScreen';

export const insightScreens = {
  CustomerInsight: OverviewScreen,
  CallList: CallListScreen,
  Call: CallScreen,
  Insight: InsightScreen,
  SavedInsights: SavedInsightsScreen,
  Segment: SegmentScreen,
  SegmentForm: SegmentFormScreen,
  ServiceLives: ServiceLivesScreen,
};
