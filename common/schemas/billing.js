import { z } from 'zod';

export const APP_STORE_NAMES = {
  apple: 'the App Store',
  google: 'Google Play',
};

export const receipt = z.object({
  appStore: z.enum(Object.keys(APP_STORE_NAMES)),
  token: z
    .string()
    .regex(/^\w[\w.-]{0,999}$/, 'This is not a receipt')
    .describe("Apple's transaction id, or Google's purchase token"),
});
