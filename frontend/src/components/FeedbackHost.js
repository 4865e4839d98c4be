import { useFeedback } from '../hooks/useFeedback';
import AppSnackbar from './AppSnackbar';
import ConfirmDialog from './ConfirmDialog';

/**
 * Renders the current snackbar and confirmation. A modal window covers everything outside it, so each
 * open Sheet registers its own host and only the topmost one renders.
 * @param {string} [props.hostId] Absent for the root host, which renders when no Sheet is open.
 */
export default function FeedbackHost({ hostId }) {
  const { hostIds, bottomBars, snackbar, confirmation, dismissSnackbar, resolveConfirmation } = useFeedback(
    (state) => state,
  );

  if (hostIds.at(-1) !== hostId) {
    return null;
  }
  return (
    <>
      {snackbar && (
        <AppSnackbar
          key={snackbar.id}
          message={snackbar.message}
          actions={snackbar.actions}
          bottomOffset={Math.max(0, ...bottomBars.map((bar) => bar.height))}
          isAtTop={hostId !== undefined}
          onDismiss={() => dismissSnackbar(snackbar.id)}
        />
      )}
      {confirmation && <ConfirmDialog {...confirmation.options} onResolve={resolveConfirmation} />}
    </>
  );
}
