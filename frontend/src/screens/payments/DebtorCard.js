import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, ListRow, RowGroup } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { countDaysBetween } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import ContactAvatar from '../shared/ContactAvatar';
import { useContactActions } from '../shared/useContactActions';

function DebtorCard({ contact, owedAmount, oldestSaleDate }) {
  const { t } = useTranslation('payments');
  const { formatCurrency, formatShortDate } = useFormatters();
  const { messageContact } = useContactActions();
  const navigation = useNavigation();
  const dayCount = countDaysBetween(oldestSaleDate, useToday());

  return (
    <RowGroup dividerInset="none">
      <ListRow
        leading={<ContactAvatar contact={contact} />}
        title={contact.name}
        subtitle={joinDetails([
          t('receivables.since', { date: formatShortDate(oldestSaleDate) }),
          dayCount > 0 && t('common:dayCount', { count: dayCount }),
        ])}
        trailing={
          <AppText variant="section" color="amber">
            {formatCurrency(owedAmount)}
          </AppText>
        }
        onPress={() => navigation.navigate('ContactDetail', { id: contact.id })}
      />
      <View style={styles.actions}>
        <Button
          variant="text"
          color="textSecondary"
          label={t('contacts:balance.sendReminder')}
          onPress={() => messageContact(contact, { reason: 'unpaidBalance', amount: owedAmount })}
          style={styles.action}
        />
        <Button
          variant="text"
          label={t('recordPayment')}
          onPress={() => navigation.navigate('PaymentForm', { draft: { contactId: contact.id } })}
          style={styles.action}
        />
      </View>
    </RowGroup>
  );
}

export default memo(DebtorCard);

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { flexGrow: 1 },
});
