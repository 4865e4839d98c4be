import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';

/** A failure, described by `message`, with a retry button. */
export default function ErrorState({ message, onRetry }) {
  const { t } = useTranslation('components');

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="red"
      title={t('errorTitle')}
      message={message}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
