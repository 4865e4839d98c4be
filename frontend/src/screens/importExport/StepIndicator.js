import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components';
import { radii, spacing } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';

/** A dot for each of `steps`, for the header. The dot of the current `step` is a wide pill. */
export default function StepIndicator({ steps, step }) {
  const { t } = useTranslation('importExport');
  const styles = useThemedStyles(createStyles);
  const stepIndex = steps.indexOf(step);

  return (
    <View style={styles.indicator}>
      <View aria-hidden style={styles.dots}>
        {steps.map((name, index) => (
          <View
            key={name}
            style={[styles.dot, index <= stepIndex && styles.reached, name === step && styles.current]}
          />
        ))}
      </View>
      <AppText aria-live="polite" variant="caption" color="onPrimary" align="center">
        {t('stepLabel', { number: stepIndex + 1, total: steps.length, name: t(`steps.${step}`) })}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    indicator: { alignItems: 'center', gap: spacing.sm },
    dots: { flexDirection: 'row', gap: 6 },
    dot: {
      width: spacing.sm,
      height: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.headerTrack,
    },
    reached: { backgroundColor: colors.headerProgress },
    current: { width: spacing.xxl },
  });
