import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { spacing } from '../constants/theme';
import { useBottomInset } from './useBottomInset';
import { useTheme } from './useTheme';

/** Returns the ScrollView props of a screen's content. The refresh spinner shows until `onRefresh` settles. */
export function useScreenScrollProps({ onRefresh, contentContainerStyle }) {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.lg,
      paddingBottom: bottomInset + spacing.lg,
      ...contentContainerStyle,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.primaryText}
        colors={[colors.primaryText]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}
