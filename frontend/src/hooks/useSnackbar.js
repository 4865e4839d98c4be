import { useFeedback } from './useFeedback';

/** Returns `showSnackbar({message, actions?: [{label, onPress}]})`. The layout fits two actions. */
export function useSnackbar() {
  return useFeedback((state) => state.showSnackbar);
}
