import { InsightsScreen } from './dashboard/InsightsScreen';

export const analyticsScreens = { Insights: InsightsScreen };
