import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components';
import { isPositiveDecimal } from '../../utils/decimal';
import { useContactActions } from './useContactActions';

/** The last row of a card that shows the balance of `contact`. */
export default function BalanceActions({ contact, owedAmount }) {
  const { t } = useTranslation('contacts');
  const { messageContact } = useContactActions();
  const navigation = useNavigation();

  return (
    <View style={styles.actions}>
      {isPositiveDecimal(owedAmount) && (
        <Button
          variant="text"
          color="textSecondary"
          label={t('balance.sendReminder')}
          onPress={() => messageContact(contact, { reason: 'unpaidBalance', amount: owedAmount })}
          style={styles.action}
        />
      )}
      <Button
        variant="text"
        label={t('balance.recordPayment')}
        onPress={() => navigation.navigate('PaymentForm', { draft: { contactId: contact.id } })}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { flexGrow: 1 },
});
