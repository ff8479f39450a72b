import { MarketingScreen } from './MarketingScreen';
import { SavedTextScreen } from './SavedTextScreen';

export const marketingScreens = {
  Marketing: MarketingScreen,
  MarketingText: SavedTextScreen,
};
