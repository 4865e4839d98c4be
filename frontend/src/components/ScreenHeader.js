import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import AppText from './AppText';
import IconButton from './IconButton';

/**
 * The rounded header of every screen. `children` go under the title bar; text on it uses color 'onPrimary'.
 * @param {string} [props.title] A centered title.
 * @param {ReactNode} [props.titleContent] Start-aligned content in place of `title`, usually a HeaderTitle.
 * @param {Function} [props.onBack] Shows a back arrow.
 * @param {Function} [props.onClose] Shows a close button.
 * @param {{icon: string, label: string, onPress: Function, variant?: string}[]} [props.actions] IconButton props.
 * @param {boolean} [props.isLarge] Uses the larger corner radius of the home screen.
 */
export default function ScreenHeader({
  title,
  titleContent,
  onBack,
  onClose,
  actions = [],
  isLarge = false,
  style,
  children,
}) {
  const { t } = useTranslation('components');
  const styles = useThemedStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const hasTitle = Boolean(title || titleContent);
  // Equal side widths keep `title` centered in the window.
  const sideStyle = [
    styles.side,
    !titleContent && { width: Math.max(actions.length, 1) * sizes.touchTarget },
  ];

  return (
    <View
      style={[
        styles.header,
        isLarge && styles.large,
        { paddingTop: Math.max(top + spacing.xs, spacing.md) },
        style,
      ]}
    >
      <View style={styles.titleBar}>
        <View style={sideStyle}>
          {onBack && (
            <IconButton variant="header" icon="arrow-back" label={t('back')} onPress={() => onBack()} />
          )}
          {onClose && (
            <IconButton variant="header" icon="close" label={t('close')} onPress={() => onClose()} />
          )}
        </View>
        <View style={styles.title}>
          {titleContent}
          {title ? (
            <AppText role="heading" variant="title" color="onPrimary" align="center" numberOfLines={2}>
              {title}
            </AppText>
          ) : null}
        </View>
        <View style={sideStyle}>
          {actions.map((action) => (
            <IconButton key={action.label} variant="header" {...action} />
          ))}
        </View>
      </View>
      {children ? (
        <View style={[styles.content, hasTitle && styles.contentUnderTitle]}>{children}</View>
      ) : null}
    </View>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    header: {
      zIndex: 1,
      paddingBottom: spacing.md,
      borderBottomLeftRadius: radii.header,
      borderBottomRightRadius: radii.header,
      backgroundColor: colors.primary,
      boxShadow: shadows.header,
    },
    large: { borderBottomLeftRadius: radii.largeHeader, borderBottomRightRadius: radii.largeHeader },
    titleBar: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.touchTarget,
      paddingHorizontal: 14,
    },
    side: { flexDirection: 'row' },
    title: { flex: 1, paddingHorizontal: 6 },
    content: {
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
      paddingBottom: spacing.xs,
    },
    contentUnderTitle: { paddingTop: spacing.cardGap },
  });
