import { StyleSheet } from 'react-native';

import { Sheet } from '../../components';

/** A Sheet of CheckRows, which bring their own padding. */
export default function ChoiceSheet(sheetProps) {
  return <Sheet {...sheetProps} contentContainerStyle={styles.rows} />;
}

const styles = StyleSheet.create({
  rows: { gap: 0, paddingHorizontal: 0 },
});
