import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../hooks/useTheme';

/**
 * A decorative icon, hidden from screen readers.
 * @param {string} props.name An Ionicons name.
 * @param {string} [props.color] A palette key.
 */
export default function Icon({ name, size = 20, color = 'textSecondary', style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
