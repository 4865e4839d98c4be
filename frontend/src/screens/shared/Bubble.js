import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';

/**
 * Other props go to View.
 * @param {boolean} [props.isOwn] True for a message of the user.
 */
export default function Bubble({ isOwn = false, style, ...viewProps }) {
  const styles = useThemedStyles(createStyles);

  return <View {...viewProps} style={[styles.bubble, isOwn ? styles.own : styles.assistant, style]} />;
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    bubble: {
      maxWidth: '84%',
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderRadius: radii.bubble,
      boxShadow: shadows.card,
    },
    own: { alignSelf: 'flex-end', borderTopRightRadius: spacing.xs, backgroundColor: colors.primary },
    assistant: { alignSelf: 'flex-start', borderTopLeftRadius: spacing.xs, backgroundColor: colors.surface },
  });
