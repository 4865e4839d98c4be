import { useContext } from 'react';

import { ServicesContext } from '../providers/ServicesProvider';

export function useServices() {
  return useContext(ServicesContext);
}
