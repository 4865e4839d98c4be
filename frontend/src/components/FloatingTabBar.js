import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../constants/theme';
import { useSnackbarOffset } from '../hooks/useSnackbarOffset';
import { useTabBarInset } from '../hooks/useTabBarInset';
import { useTheme } from '../hooks/useTheme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import TabBarItem from './TabBarItem';

/**
 * The tab bar, which floats over the screen. Content stays clear of it with useBottomInset.
 * @param {{key: string, label: string, icon: string, isRaised?: boolean}[]} props.items
 *   `icon` is a filled Ionicons name; an inactive tab shows its outline form.
 * @param {string} props.activeKey
 * @param {(key: string) => void} props.onSelect
 */
export default function FloatingTabBar({ items, activeKey, onSelect }) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const height = useTabBarInset();
  useSnackbarOffset(height);

  return (
    <View style={[styles.container, { height }]}>
      <LinearGradient
        colors={[colors.pageTransparent, colors.page]}
        locations={[0, 0.45]}
        style={[StyleSheet.absoluteFill, styles.gradient]}
      />
      <View style={styles.background} />
      <View role="tablist" style={styles.items}>
        {items.map(({ key, ...item }) => (
          <TabBarItem key={key} {...item} isActive={key === activeKey} onPress={() => onSelect(key)} />
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    container: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
    gradient: { top: -spacing.lg, pointerEvents: 'none' },
    background: {
      position: 'absolute',
      top: sizes.tabBarButtonOverhang,
      right: spacing.md,
      left: spacing.md,
      height: sizes.tabBar,
      borderRadius: radii.tabBar,
      backgroundColor: colors.tabBar,
      boxShadow: shadows.floating,
    },
    items: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      height: sizes.tabBar + sizes.tabBarButtonOverhang,
      marginHorizontal: spacing.md,
      paddingHorizontal: 6,
      paddingBottom: 6,
      pointerEvents: 'box-none',
    },
  });
