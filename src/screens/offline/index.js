import { OutboxScreen } from './OutboxScreen';

export const offlineScreens = { Outbox: OutboxScreen };
