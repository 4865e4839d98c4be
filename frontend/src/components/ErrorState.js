import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';

/**
 * A failure with a retry button. `title` and `message` default to generic text.
 * @param {Function} [props.onRetry]
 * @param {boolean} [props.isRetrying]
 */
export default function ErrorState({
  title,
  message,
  icon = 'alert-circle-outline',
  onRetry,
  isRetrying,
  ...emptyStateProps
}) {
  const { t } = useTranslation('components');
  return (
    <EmptyState
      icon={icon}
      tone="red"
      title={title ?? t('errorTitle')}
      message={message ?? t('errorMessage')}
      action={onRetry && { label: t('retry'), icon: 'refresh', onPress: onRetry, isLoading: isRetrying }}
      {...emptyStateProps}
    />
  );
}
