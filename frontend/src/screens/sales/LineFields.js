import { useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Banner, Button, Field, GroupLabel } from '../../components';
import { MAX_SALE_LINE_COUNT } from '../../constants/limits';
import { spacing } from '../../constants/theme';
import { getRecord } from '../../domain/records';
import { buildLineValues } from '../../domain/saleDraft';
import { listLastOrderLines } from '../../domain/sales';
import { useBusinessStore } from '../../hooks/useBusinessStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useValidationText } from '../../hooks/useValidationText';
import ProductPickerSheet from '../shared/ProductPickerSheet';
import LineCard from './LineCard';
import { useScrollToShortage } from './useScrollToShortage';

/**
 * The Items section of the sale form.
 * @param {object} props.form The result of useSaleForm.
 * @param {object} props.preview The result of useSalePreview.
 */
export default function LineFields({ form: { control, original, unmatchedLineCount }, preview }) {
  const { t } = useTranslation('sales');
  const { localeTag } = useFormatters();
  const { generateId } = useServices();
  const businessStore = useBusinessStore();
  const records = useRecords();
  const getValidationText = useValidationText();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const { errors } = useFormState({ control });
  const contactId = useWatch({ control, name: 'contactId' });
  const shortageCardRef = useScrollToShortage(control);

  // The resolver nests an error of the whole array under `root` once any line has been registered.
  const errorMessage = errors.lines?.root?.message ?? errors.lines?.message;
  const shortageIndex = fields.findIndex(({ productId }) => preview.shortageProductIds.includes(productId));
  const lastOrderLines = original ? [] : listLastOrderLines(records, contactId);
  const missingLines = lastOrderLines.filter((line) =>
    fields.every((field) => field.productId !== line.productId),
  );
  const repeatAction = { label: t('form.repeatLastOrder'), onPress: () => appendLines(missingLines) };

  function appendLines(lines) {
    // The picker keeps this function while it creates a product, which `records` of this render lacks.
    const currentRecords = businessStore.getState().records;
    const lineValues = lines.map((line) => buildLineValues(currentRecords, line, { localeTag, generateId }));
    append(lineValues, { shouldFocus: false });
  }

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  return (
    <View style={styles.section}>
      <GroupLabel label={t('items')} action={missingLines.length > 0 ? repeatAction : undefined} />
      <View style={styles.cards}>
        {unmatchedLineCount > 0 && (
          <Banner
            icon="alert-circle-outline"
            text={t('form.unmatchedLines', { count: unmatchedLineCount })}
          />
        )}
        {fields.map(({ id, lineId, productId }, index) => {
          const product = getRecord(records, 'product', productId);
          return (
            <LineCard
              key={id}
              ref={index === shortageIndex ? shortageCardRef : null}
              control={control}
              index={index}
              product={product}
              line={preview.lines.find((line) => line.id === lineId)}
              stockStatus={preview.getStockStatus(product)}
              onRemove={() => remove(index)}
            />
          );
        })}
        <Field error={errorMessage && getValidationText(errorMessage)}>
          <Button
            variant="dashed"
            icon="add"
            label={t('form.addProduct')}
            isDisabled={fields.length >= MAX_SALE_LINE_COUNT}
            onPress={openPicker}
          />
        </Field>
      </View>
      <ProductPickerSheet
        isVisible={isPickerVisible}
        title={t('form.addProduct')}
        onSelect={(product) => appendLines([{ productId: product.id }])}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.cardGap },
  cards: { gap: spacing.cardGap },
});
