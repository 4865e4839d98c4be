import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';

/** The EmptyState of a search without matches. Props override its defaults. */
export default function NoResultsState(emptyStateProps) {
  const { t } = useTranslation('components');
  return (
    <EmptyState
      icon="search-outline"
      title={t('noResultsTitle')}
      message={t('noResultsMessage')}
      {...emptyStateProps}
    />
  );
}
