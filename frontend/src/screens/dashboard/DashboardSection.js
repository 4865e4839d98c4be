import { StyleSheet, View } from 'react-native';

import { RowGroup, SectionHeader } from '../../components';
import { spacing } from '../../constants/theme';

/** A card of the rows in `children`, under the `title` and `action` of a SectionHeader. */
export default function DashboardSection({ title, action, children }) {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} action={action} />
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
