import { createContext, useContext } from 'react';

export const FormatContext = createContext(null);

/** Returns the result of `createFormatter` for the current language, region and date. */
export function useFormat() {
  return useContext(FormatContext);
}
