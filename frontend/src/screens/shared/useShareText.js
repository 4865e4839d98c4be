import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';

/** Returns `shareText(text, failureMessage)`, which opens the system share sheet. */
export function useShareText() {
  const { textSharing } = useServices();
  const showSnackbar = useSnackbar();

  return async function shareText(text, failureMessage) {
    try {
      await textSharing.shareText(text);
    } catch (error) {
      console.warn('shareText failed', error);
      showSnackbar({ message: failureMessage });
    }
  };
}
