import { SerialTraceScreen } from './SerialTraceScreen';
import { StockLookupScreen } from './StockLookupScreen';

export const stockScreens = {
  StockLookup: StockLookupScreen,
  SerialTrace: SerialTraceScreen,
};
