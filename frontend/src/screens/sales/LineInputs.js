import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton, Stepper } from '../../components';
import FormInput from '../../components/form/FormInput';
import MoneyField from '../../components/form/MoneyField';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

const CHARACTER_WIDTH = 9;
// The padding of the price input and the remove button beside it.
const PRICE_FIXED_WIDTH = 88;
// The gutters and the card's padding.
const ROW_INSET_WIDTH = 52;
// Includes the gap before the price.
const STEPPER_WIDTH = 154;
const SUFFIX_WIDTH = 38;

/**
 * The quantity, price and remove button of a line. A long price drops its "each" suffix to stay beside the
 * stepper. A longer one wraps to its own row, where the suffix fits again.
 */
export default function LineInputs({ control, index, productName: name, onRemove }) {
  const { t } = useTranslation('sales');
  const { currencySymbol } = useFormatters();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  // The first price decides the layout, so that the input does not move while the user types.
  const [initialPrice] = useState(useWatch({ control, name: `lines.${index}.unitPrice` }));
  const textWidth = (currencySymbol.length + initialPrice.length) * CHARACTER_WIDTH * fontScale;
  const priceWidth = PRICE_FIXED_WIDTH + textWidth;
  const rowWidth = windowWidth - ROW_INSET_WIDTH;
  const isWrapped = STEPPER_WIDTH + priceWidth > rowWidth;
  const availableWidth = isWrapped ? rowWidth : rowWidth - STEPPER_WIDTH;
  const hasSuffix = priceWidth + SUFFIX_WIDTH * fontScale <= availableWidth;

  return (
    <View style={styles.row}>
      <FormInput
        as={Stepper}
        control={control}
        name={`lines.${index}.qty`}
        label={t('form.quantityLabel', { name })}
        isLabelHidden
      />
      <View style={[styles.price, { flexBasis: priceWidth }]}>
        <FormInput
          as={MoneyField}
          control={control}
          name={`lines.${index}.unitPrice`}
          label={t('form.priceLabel', { name })}
          isLabelHidden
          suffix={hasSuffix && t('form.each')}
          enterKeyHint="done"
          style={styles.priceInput}
        />
        <IconButton
          icon="trash-outline"
          size={20}
          label={t('form.removeLabel', { name })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    paddingBottom: 14,
  },
  price: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'flex-start' },
  priceInput: { flex: 1 },
});
