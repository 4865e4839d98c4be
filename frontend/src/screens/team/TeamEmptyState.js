import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, NoResultsState } from '../../components';
import { spacing } from '../../constants/theme';
import { PARTNER_CHECK_IN_DAYS } from '../../domain/lastContact';

/** What a list of partners shows when it has no rows. */
export default function TeamEmptyState({ isSearching, isSupportOnly = false }) {
  const { t } = useTranslation('team');
  const navigation = useNavigation();

  if (isSearching) {
    return <NoResultsState style={styles.container} />;
  }
  if (isSupportOnly) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        tone="teal"
        title={t('noSupportNeeded.title')}
        message={t('noSupportNeeded.message', { dayCount: PARTNER_CHECK_IN_DAYS })}
        style={styles.container}
      />
    );
  }
  return (
    <EmptyState
      icon="git-network-outline"
      tone="violet"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        icon: 'person-add-outline',
        label: t('addPartner'),
        onPress: () => navigation.navigate('ContactForm', { draft: { type: 'partner' } }),
      }}
      secondaryAction={{
        icon: 'download-outline',
        label: t('empty.import'),
        onPress: () => navigation.navigate('FileImport', { kind: 'partners' }),
      }}
      style={styles.container}
    />
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.md },
});
