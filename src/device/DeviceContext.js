import { createContext, useContext } from 'react';

/** Holds the phone's capabilities. native/index.js lists them; each adapter documents its own. */
export const DeviceContext = createContext(null);

export const useDevice = () => useContext(DeviceContext);
