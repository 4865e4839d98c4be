import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import FormInput from '../../components/form/FormInput';
import MoneyField from '../../components/form/MoneyField';
import { spacing } from '../../constants/theme';
import PhotoField from '../shared/PhotoField';

const MIN_COLUMN_WIDTH = 140;

/** The inputs of a product. The short ones are two to a row, unless the text size is large. */
export default function ProductFields({ form: { control, original, setFocus } }) {
  const { t } = useTranslation('inventory');
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH * Math.max(fontScale, 1) };

  const getNextKeyProps = (nextName) => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextName),
  });

  return (
    <>
      <FormInput as={PhotoField} control={control} name="photoId" entity="product" />
      <FormInput
        control={control}
        name="name"
        label={t('fields.name')}
        icon="cube-outline"
        autoFocus={!original}
        autoCapitalize="words"
        autoComplete="off"
        {...getNextKeyProps('price')}
      />
      <View style={styles.grid}>
        <FormInput
          as={MoneyField}
          control={control}
          name="price"
          label={t('fields.price')}
          style={columnStyle}
          {...getNextKeyProps('cost')}
        />
        <FormInput
          as={MoneyField}
          control={control}
          name="cost"
          label={t('fields.cost')}
          style={columnStyle}
          {...getNextKeyProps('points')}
        />
        <FormInput
          control={control}
          name="points"
          label={t('fields.points')}
          inputMode="decimal"
          selectTextOnFocus
          style={columnStyle}
          {...getNextKeyProps('sku')}
        />
        <FormInput
          control={control}
          name="sku"
          label={t('common:optionalLabel', { label: t('fields.sku') })}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          style={columnStyle}
          {...getNextKeyProps('daysPerUnit')}
        />
      </View>
      <FormInput
        control={control}
        name="daysPerUnit"
        label={t('fields.daysPerUnit')}
        icon="repeat-outline"
        suffix={t('productForm.daysUnit')}
        hint={t('productForm.daysHint')}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
});
