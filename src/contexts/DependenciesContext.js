import { createContext, useContext } from 'react';

const AdaptersContext = createContext(null);
const ServicesContext = createContext(null);

export const AdaptersProvider = AdaptersContext.Provider;
export const ServicesProvider = ServicesContext.Provider;

/** Returns the adapters that the entry point passed to App. */
export const useAdapters = () => useContext(AdaptersContext);

/** Returns the services and repositories from createServices. */
export const useServices = () => useContext(ServicesContext);
