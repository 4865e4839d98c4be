import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, NoResultsState } from '../../components';
import { spacing } from '../../constants/theme';

const ILLUSTRATIONS_BY_TYPE = {
  client: { icon: 'bag-handle-outline', tone: 'amber' },
  prospect: { icon: 'person-add-outline', tone: 'violet' },
  partner: { icon: 'git-network-outline', tone: 'teal' },
};

/** What Contacts shows when no contact matches the search `query` and the `type` filter. */
export default function ContactsEmptyState({ query, type }) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const name = query.trim();

  function buildAddAction(label) {
    const onPress = () => navigation.navigate('ContactForm', { draft: { name, type } });
    return { icon: 'person-add-outline', label, onPress };
  }

  if (name) {
    return (
      <NoResultsState
        secondaryAction={buildAddAction(t('common:contactPicker.create'))}
        style={styles.container}
      />
    );
  }
  if (type) {
    return (
      <EmptyState
        {...ILLUSTRATIONS_BY_TYPE[type]}
        title={t(`list.emptyType.${type}.title`)}
        message={t(`list.emptyType.${type}.message`)}
        action={buildAddAction(t(`list.emptyType.${type}.action`))}
        style={styles.container}
      />
    );
  }
  return (
    <EmptyState
      icon="people-outline"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={buildAddAction(t('add'))}
      secondaryAction={{
        icon: 'download-outline',
        label: t('list.import'),
        onPress: () => navigation.navigate('ImportExport'),
      }}
      style={styles.container}
    />
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.xl },
});
