import { create } from 'zustand';

/** Whether the server answered last time. */
export const useConnection = create(() => ({ isOnline: true }));

export const useIsOnline = () =>
  useConnection(connection => connection.isOnline);

export const isOnline = () => useConnection.getState().isOnline;
