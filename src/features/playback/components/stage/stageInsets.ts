import { createContext } from 'react';

/** The heights of any controls that lie over the stage's top and bottom. */
export const StageInsetsContext = createContext({ top: 0, bottom: 0 });
