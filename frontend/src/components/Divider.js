import { View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

const INSETS = { none: 0, text: spacing.lg, leading: spacing.lg + sizes.avatar + spacing.md };

/**
 * A horizontal rule.
 * @param {'none'|'text'|'leading'} [props.inset] 'leading' starts after a row's avatar, 'text' after its padding.
 */
export default function Divider({ inset = 'none' }) {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginStart: INSETS[inset], backgroundColor: colors.divider }} />;
}
