import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, ListRow } from '../../components';
import { spacing } from '../../constants/theme';
import { getCurrentRank } from '../../domain/contactSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { isPositiveDecimal } from '../../utils/decimal';
import { joinDetails } from '../../utils/text';
import ContactAvatar from '../shared/ContactAvatar';
import { useActivityText } from './useActivityText';

/** The other props are the fields of a ContactSummary. They are primitives, so an unchanged row skips rendering. */
function ContactRow({ contact, ...summary }) {
  const { t } = useTranslation('contacts');
  const { formatShortCurrency } = useFormatters();
  const navigation = useNavigation();
  const activityText = useActivityText(contact.type, summary);
  const rank = getCurrentRank(contact);
  const hasDebt = isPositiveDecimal(summary.owedAmount);

  const badges = (
    <View style={styles.badges}>
      {rank && <Badge label={rank} />}
      {hasDebt && (
        <Badge tone="amber" label={t('owesAmount', { amount: formatShortCurrency(summary.owedAmount) })} />
      )}
    </View>
  );

  return (
    <ListRow
      leading={<ContactAvatar contact={contact} />}
      title={contact.name}
      subtitle={joinDetails([t(`common:contactType.${contact.type}`), activityText])}
      trailing={(rank || hasDebt) && badges}
      onPress={() => navigation.navigate('ContactDetail', { id: contact.id })}
    />
  );
}

export default memo(ContactRow);

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
