import { View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

const INSETS = { none: 0, text: spacing.lg, leading: spacing.lg + sizes.avatar + spacing.md };

/**
 * A horizontal rule.
 * @param {'none'|'text'|'leading'|number} [props.inset] 'leading' starts after a row's avatar, 'text' after its
 *   padding, and a number after that many dp.
 */
export default function Divider({ inset = 'none' }) {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginStart: INSETS[inset] ?? inset, backgroundColor: colors.divider }} />;
}
