import {createContext, useContext} from 'react';

export const StoresContext = createContext(null);

/** Returns the Root store. */
export function useStores() {
  return useContext(StoresContext);
}
