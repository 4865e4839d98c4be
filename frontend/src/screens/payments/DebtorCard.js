import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, ListRow, RowGroup } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { countDaysBetween } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import BalanceActions from '../shared/BalanceActions';
import ContactAvatar from '../shared/ContactAvatar';

function DebtorCard({ contact, owedAmount, oldestSaleDate }) {
  const { t } = useTranslation('payments');
  const { formatCurrency, formatShortDate } = useFormatters();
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
      <BalanceActions contact={contact} owedAmount={owedAmount} />
    </RowGroup>
  );
}

export default memo(DebtorCard);
