import { createContext } from 'react';

export const ServicesContext = createContext(null);

export default function ServicesProvider({ services, children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}
