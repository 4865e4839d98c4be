import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card } from '../../components';
import { spacing } from '../../constants/theme';
import { listRecentSupplies } from '../../domain/contactSupply';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import SupplyBar from '../shared/SupplyBar';

// The bars are in a list header, which is not virtualized, so they are rendered one page at a time.
const PAGE_SIZE = 8;

/** A days-left bar for each product that `contact` bought recently. */
export default function SupplyCard({ contact }) {
  const { t } = useTranslation('contacts');
  const records = useRecords();
  const today = useToday();
  const [barCount, setBarCount] = useState(PAGE_SIZE);
  const supplies = listRecentSupplies(records, contact.id, today);

  if (supplies.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {supplies.slice(0, barCount).map((supply) => (
        <SupplyBar key={supply.product.id} supply={supply} />
      ))}
      {supplies.length > barCount && (
        <Button
          variant="text"
          label={t('details.showMore')}
          onPress={() => setBarCount(barCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
