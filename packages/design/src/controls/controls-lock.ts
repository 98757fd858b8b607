import { createContext } from 'react';

/** While true, every input below it is read-only and everything pressable is disabled. */
export const ControlsLockContext = createContext(false);
