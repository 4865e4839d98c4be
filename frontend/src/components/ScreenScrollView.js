import { ScrollView } from 'react-native';

import { spacing } from '../constants/theme';
import { useScreenScrollProps } from '../hooks/useScreenScrollProps';

/**
 * A screen's scrolling content, with gutters, the bottom inset and the card gap between children.
 * Other props and `ref` go to ScrollView.
 * @param {() => Promise} [props.onRefresh] Enables pull to refresh.
 */
export default function ScreenScrollView({ onRefresh, contentContainerStyle, ...scrollViewProps }) {
  const scrollProps = useScreenScrollProps({
    onRefresh,
    contentContainerStyle: { gap: spacing.cardGap, ...contentContainerStyle },
  });
  return <ScrollView {...scrollProps} {...scrollViewProps} />;
}
