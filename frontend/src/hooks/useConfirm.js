import { useFeedback } from './useFeedback';

/**
 * Returns `confirm({title, message?, confirmLabel, cancelLabel?, isDestructive?})`,
 * which resolves to true only when the user presses the confirm button.
 */
export function useConfirm() {
  return useFeedback((state) => state.confirm);
}
