import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Field } from '../../components';
import { spacing } from '../../constants/theme';
import { computeTotals } from '../../domain/saleTotals';
import { useFormatters } from '../../hooks/useFormatters';
import { isNegativeDecimal } from '../../utils/decimal';

// More characters than this do not fit one row in the large variant.
const MAX_LARGE_CHARACTER_COUNT = 25;
// The figures shrink, because a second row would cover the focused input above the keyboard of a small phone.
const TEXT_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true };

/**
 * The live totals above the submit button.
 * @param {object} props.preview The result of useSalePreview.
 */
export default function SaleFormSummary({ control, preview }) {
  const { t } = useTranslation('sales');
  const { formatCurrency, formatNumber } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const { isSubmitted } = useFormState({ control });
  const { amount, points, profit } = computeTotals(preview.lines);

  const figures = [
    { label: t('total'), text: formatCurrency(amount), color: 'text' },
    { label: t('points'), text: formatNumber(points), color: 'text' },
    {
      label: t('profit'),
      text: formatCurrency(profit),
      color: isNegativeDecimal(profit) ? 'error' : 'success',
    },
  ];
  const characterCount = figures.map(({ text }) => text).join('').length;
  const variant = characterCount * fontScale > MAX_LARGE_CHARACTER_COUNT ? 'labelStrong' : 'figure';
  // A line shows its shortage before the submission too, so the refusal needs its own message.
  const isRefused = isSubmitted && preview.shortageProductIds.length > 0;

  return (
    <Field error={isRefused && t('form.notSaved')} style={styles.summary}>
      <View style={styles.figures}>
        {figures.map(({ label, text, color }) => (
          <View key={label} accessible aria-label={`${label}, ${text}`} style={styles.figure}>
            <AppText variant="caption" color="textSecondary" {...TEXT_PROPS}>
              {label}
            </AppText>
            <AppText variant={variant} color={color} {...TEXT_PROPS}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  figures: { flexDirection: 'row', justifyContent: 'space-between', columnGap: spacing.sm },
  figure: { flexShrink: 1 },
});
