import { useFormatters } from '../../hooks/useFormatters';
import { useSessionActions } from '../../hooks/useSessionActions';
import { useRequest } from '../shared/useRequest';

/** A useRequest whose `send(email)` emails a sign-in code in the app's language, then calls `onSent(email)`. */
export function useCodeRequest(onSent) {
  const { requestCode } = useSessionActions();
  const { languageTag } = useFormatters();

  return useRequest(async (email) => {
    await requestCode({ email, locale: languageTag });
    onSent(email);
  });
}
