import { createContext, useContext, useEffect, useState } from 'react';

import { createSessionController } from '../sync/sessionController';
import { ServicesContext } from './ServicesProvider';

export const SessionContext = createContext(null);

/** Runs the session and its sync while mounted. A failure to read storage goes to the nearest error boundary. */
export default function SessionProvider({ children }) {
  const services = useContext(ServicesContext);
  const [controller] = useState(() => createSessionController(services));
  const [loadError, setLoadError] = useState(null);

  useEffect(() => {
    controller.start().catch(setLoadError);
    return () => {
      controller.stop();
    };
  }, [controller]);

  if (loadError) {
    throw loadError;
  }
  return <SessionContext value={controller}>{children}</SessionContext>;
}
