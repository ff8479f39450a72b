import { createContext } from 'react';

/** Inside a sheet, inputs and lists must be the sheet's own for its keyboard and drag handling to work. */
export const InSheet = createContext(false);
