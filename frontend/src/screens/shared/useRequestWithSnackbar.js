import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../hooks/useSnackbar';
import { getRequestErrorText } from './requestErrorText';
import { useRequest } from './useRequest';

/** A useRequest that reports its failure in a snackbar, for an action outside a form. */
export function useRequestWithSnackbar(sendRequest) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const onError = (error) => showSnackbar({ message: getRequestErrorText(error, t) });
  return useRequest(sendRequest, { onError });
}
