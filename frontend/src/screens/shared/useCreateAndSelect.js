import { useNavigation } from '@react-navigation/native';

import { getRecord } from '../../domain/records';
import { useBusinessStore } from '../../hooks/useBusinessStore';
import { useServices } from '../../hooks/useServices';

/**
 * Returns `openForm(draft)`, which opens the form `routeName` above the current screen. If the user saves
 * it, `onSelect` receives the new record on return.
 */
export function useCreateAndSelect({ entity, routeName, onSelect }) {
  const navigation = useNavigation();
  const businessStore = useBusinessStore();
  const { generateId } = useServices();

  return function openForm(draft) {
    const newId = generateId();
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      const record = getRecord(businessStore.getState().records, entity, newId);
      if (record) {
        onSelect(record);
      }
    });
    navigation.push(routeName, { newId, draft });
  };
}
