import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { isUnreachableError } from '../../services/api/ApiError';
import { getRequestErrorText } from './requestErrorText';

/** Shows the `error` of useRequest, if any. It offers `onRetry` when the server did not answer. */
export default function RequestErrorBanner({ error, onRetry }) {
  const { t } = useTranslation();

  if (!error) {
    return null;
  }
  const text = getRequestErrorText(error, t);
  if (isUnreachableError(error)) {
    return (
      <Banner
        tone="red"
        icon="cloud-offline-outline"
        text={text}
        actionLabel={t('retry')}
        onPress={() => onRetry()}
      />
    );
  }
  return <Banner tone="red" icon="alert-circle-outline" text={text} />;
}
