import { StyleSheet } from 'react-native';

import { Card } from '../../components';
import { spacing } from '../../constants/theme';
import { listRecentSupplies } from '../../domain/contactSupply';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import SupplyBar from '../shared/SupplyBar';

/** A days-left bar for each product that `contact` bought recently. */
export default function SupplyCard({ contact }) {
  const records = useRecords();
  const today = useToday();
  const supplies = listRecentSupplies(records, contact.id, today);

  if (supplies.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {supplies.map((supply) => (
        <SupplyBar key={supply.product.id} supply={supply} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
