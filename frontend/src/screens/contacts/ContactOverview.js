import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import PartnerSection from '../shared/PartnerSection';
import BalanceCard from './BalanceCard';
import ConvertToClientButton from './ConvertToClientButton';
import DetailsCard from './DetailsCard';
import QuickActions from './QuickActions';
import SnoozeBanner from './SnoozeBanner';
import SupplyCard from './SupplyCard';

/** The part of Contact detail above the timeline. `children` go under the actions. */
export default function ContactOverview({ contact, children }) {
  return (
    <View style={styles.container}>
      <QuickActions contact={contact} />
      {children}
      {contact.type === 'prospect' && <ConvertToClientButton contact={contact} />}
      <SnoozeBanner contact={contact} />
      <BalanceCard contact={contact} />
      <SupplyCard contact={contact} />
      <DetailsCard contact={contact} />
      {contact.type === 'partner' && <PartnerSection contact={contact} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.cardGap },
});
