import { View } from 'react-native';

import { radii } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

/**
 * One placeholder shape inside a Skeleton.
 * @param {string} [props.color] A palette key; 'headerTrack' on a header.
 */
export default function SkeletonBlock({
  width = '100%',
  height = 12,
  borderRadius = radii.pill,
  color = 'skeleton',
}) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors[color] }} />;
}
