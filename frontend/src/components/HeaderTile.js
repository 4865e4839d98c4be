import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { useTileFlexStyle } from '../hooks/useTileFlexStyle';
import AppText from './AppText';
import PressableScale from './PressableScale';
import ProgressBar from './ProgressBar';

function renderCaption(text) {
  return text ? (
    <AppText variant="caption" color="onPrimary">
      {text}
    </AppText>
  ) : null;
}

/**
 * A key figure for a HeaderTileRow: `value` above `label`, three to a row.
 * @param {string} props.value The formatted figure.
 * @param {string} props.label
 * @param {boolean} [props.isLarge] Two to a row, with `label` and `labelDetail` above the value.
 * @param {string} [props.valueVariant] A key of `typography`.
 * @param {string} [props.valueSuffix] Small text after the value, such as "of 2,500".
 * @param {string} [props.caption] A line under the value.
 * @param {number} [props.progress] 0..1; shows a bar under the value.
 */
export default function HeaderTile({
  value,
  label,
  isLarge = false,
  valueVariant = 'section',
  labelDetail,
  valueSuffix,
  caption,
  progress,
  onPress,
}) {
  const styles = useThemedStyles(createStyles);
  const flexStyle = useTileFlexStyle(value, valueVariant);
  const Container = onPress ? PressableScale : View;
  const accessibleName = [label, String(value), valueSuffix, labelDetail, caption].filter(Boolean).join(', ');

  return (
    <Container accessible aria-label={accessibleName} onPress={onPress} style={[styles.tile, flexStyle]}>
      {isLarge && (
        <View style={[styles.line, styles.labelLine]}>
          {renderCaption(label)}
          {renderCaption(labelDetail)}
        </View>
      )}
      <View style={styles.line}>
        <AppText variant={valueVariant} color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
        {renderCaption(valueSuffix)}
      </View>
      {!isLarge && (
        <AppText variant="caption" color="onPrimary" maxFontSizeMultiplier={1.1} style={styles.narrowLabel}>
          {label}
        </AppText>
      )}
      {renderCaption(caption)}
      {progress !== undefined && (
        <ProgressBar
          progress={progress}
          label={label}
          color="headerProgress"
          trackColor="headerTrack"
          style={styles.progress}
        />
      )}
    </Container>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    tile: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.headerTile },
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
    labelLine: { justifyContent: 'space-between' },
    // With the cap on its scale, this keeps a long word on one line at 360 dp.
    narrowLabel: { marginEnd: -spacing.cardGap },
    progress: { marginTop: 6, marginBottom: spacing.xs },
  });
