import { InsightsScreen } from './dashboard/InsightsScreen';
import { ForecastScreen } from './forecast/ForecastScreen';
import { ForecastsScreen } from './forecast/ForecastsScreen';
import { ReportScreen } from './reports/ReportScreen';
import { ReportsScreen } from './reports/ReportsScreen';

export const analyticsScreens = {
  Insights: InsightsScreen,
  Forecasts: ForecastsScreen,
  Forecast: ForecastScreen,
  Reports: ReportsScreen,
  Report: ReportScreen,
};
