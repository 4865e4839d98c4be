import ProductPickerSheet from './ProductPickerSheet';
import RecordField from './RecordField';

/** A RecordField for a product. */
export default function ProductField(fieldProps) {
  return (
    <RecordField
      entity="product"
      icon="cube-outline"
      renderPicker={(pickerProps) => <ProductPickerSheet {...pickerProps} />}
      {...fieldProps}
    />
  );
}
