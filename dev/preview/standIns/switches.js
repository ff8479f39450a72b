import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export const SWITCH_LABELS = {
  isOffline: 'Offline',
  isSlow: 'Slow server',
  isFailing: 'Failing server',
  deniesPermission: 'Camera and microphone denied',
  failsPurchase: 'Failing purchase',
};

/** The troubles that the stand-ins act out. They survive a reload. */
export const useSwitches = create(persist(() => ({}), { name: 'switches' }));

export const requestPermission = async () =>
  !useSwitches.getState().deniesPermission;
