import { OrderEntryScreen } from './OrderEntryScreen';

export const orderEntryScreens = { OrderEntry: OrderEntryScreen };
