import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../../components';
import { radii, spacing, typography } from '../../../constants/theme';
import { useThemedStyles } from '../../../hooks/useThemedStyles';

export const MATCH_IMAGE_SIZE = 36;

/** One option inside an action card. Props go to ListRow. */
export default function MatchRow(rowProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.frame}>
      <ListRow titleStyle={typography.labelStrong} style={styles.row} {...rowProps} />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    frame: {
      marginBottom: 6,
      overflow: 'hidden',
      borderRadius: radii.input,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.nestedSurface,
    },
    row: { minHeight: 52, paddingHorizontal: 10, paddingVertical: spacing.sm },
  });
