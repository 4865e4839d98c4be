import { Pressable, StyleSheet, View } from 'react-native';

import { opacities, spacing } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import AppText from './AppText';
import Icon from './Icon';

/**
 * A row for RowGroup, GroupedRow or an unpadded Card. `children` go under the subtitle.
 * Other props go to Pressable.
 * @param {ReactNode} [props.leading] An Avatar or IconTile.
 * @param {string} [props.overline] A caption above the title.
 * @param {string} props.title
 * @param {ReactNode} [props.subtitle] A string or nested AppText.
 * @param {ReactNode} [props.trailing] A string (shown as a figure) or a non-interactive element.
 * @param {ReactNode} [props.action] A control at the end of the row, pressed separately from it.
 * @param {'forward'|'down'} [props.chevron]
 */
export default function ListRow({
  leading,
  overline,
  title,
  titleColor = 'text',
  titleStyle,
  subtitle,
  subtitleColor = 'textSecondary',
  trailing,
  action,
  chevron,
  onPress,
  isDisabled = false,
  style,
  children,
  ...pressableProps
}) {
  const styles = useThemedStyles(createStyles);
  const rowStyle = [styles.row, action && styles.rowBeforeAction, style];
  // The subtitle is not dimmed, because it says why the row is disabled.
  const disabledStyle = isDisabled && styles.disabled;
  const content = (
    <>
      {leading && <View style={disabledStyle}>{leading}</View>}
      <View style={styles.body}>
        <View style={styles.texts}>
          {overline ? (
            <AppText variant="caption" color="textSecondary">
              {overline}
            </AppText>
          ) : null}
          <AppText
            variant="cardTitle"
            color={titleColor}
            numberOfLines={2}
            style={[titleStyle, disabledStyle]}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color={subtitleColor} numberOfLines={3}>
              {subtitle}
            </AppText>
          ) : null}
          {children}
        </View>
        {trailing ? (
          <View style={styles.trailing}>
            {typeof trailing === 'string' ? <AppText variant="cardTitle">{trailing}</AppText> : trailing}
          </View>
        ) : null}
      </View>
      {chevron && (
        <Icon
          name={chevron === 'down' ? 'chevron-down' : 'chevron-forward'}
          size={18}
          style={disabledStyle}
        />
      )}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <Pressable
          role="button"
          disabled={isDisabled}
          onPress={onPress}
          {...pressableProps}
          style={({ pressed }) => [rowStyle, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    container: { flexDirection: 'row', alignItems: 'center' },
    row: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: 56,
      paddingHorizontal: spacing.lg,
      paddingVertical: 11,
    },
    rowBeforeAction: { paddingEnd: spacing.xs },
    pressed: { backgroundColor: colors.pressed },
    disabled: { opacity: opacities.disabled },
    // A trailing element wider than the space that `texts` leaves wraps under it.
    body: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      rowGap: spacing.xs,
    },
    texts: { flexGrow: 1, flexBasis: '52%', gap: 2 },
    trailing: { maxWidth: '100%' },
    action: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.sm },
  });
