import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, NoResultsState } from '../../components';
import { spacing } from '../../constants/theme';
import { EXPIRY_WARNING_DAYS } from '../../domain/stock';

const ICONS_BY_FILTER = { expiring: 'time-outline', toOrder: 'cart-outline', archived: 'archive-outline' };

/** What the product list shows when no product matches the search `query` and the `filter`. */
export default function ProductsEmptyState({ query, filter }) {
  const { t } = useTranslation('inventory');
  const navigation = useNavigation();
  const name = query.trim();
  const showAllAction = { label: t('list.showAll'), onPress: () => navigation.setParams({ filter: 'all' }) };
  const addAction = {
    icon: 'add',
    label: t('list.add'),
    onPress: () => navigation.navigate('ProductForm', { draft: { name } }),
  };

  if (name) {
    return (
      <NoResultsState
        secondaryAction={filter === 'all' ? addAction : showAllAction}
        style={styles.container}
      />
    );
  }
  if (filter !== 'all') {
    return (
      <EmptyState
        icon={ICONS_BY_FILTER[filter]}
        tone="teal"
        title={t(`empty.${filter}.title`)}
        message={t(`empty.${filter}.message`, { warningDayCount: EXPIRY_WARNING_DAYS })}
        secondaryAction={showAllAction}
        style={styles.container}
      />
    );
  }
  return (
    <EmptyState
      icon="cube-outline"
      title={t('empty.all.title')}
      message={t('empty.all.message')}
      action={addAction}
      secondaryAction={{
        icon: 'download-outline',
        label: t('list.import'),
        onPress: () => navigation.navigate('FileImport', { kind: 'products' }),
      }}
      style={styles.container}
    />
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.lg },
});
