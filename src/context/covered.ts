import { createContext } from 'react';

/** Whether the lock hides the app. What draws outside its parent, as a dialog does, must hide itself. */
export const CoveredContext = createContext(false);
