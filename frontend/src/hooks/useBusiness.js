import { useStore } from 'zustand';

import { getBusiness } from '../domain/records';
import { useBusinessStore } from './useBusinessStore';

/** Returns the business record, or undefined while no business is open. */
export function useBusiness() {
  return useStore(useBusinessStore(), (state) => getBusiness(state.records));
}
