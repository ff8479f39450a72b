import { create } from 'zustand';

/** What the entry point handed in. docs/phone.md lists its parts. */
export const useDevice = create(() => ({}));
