import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSheet, SelectField } from '../../components';
import { searchRegionOptions } from '../../utils/regionData';

/**
 * An input whose `value` is a currency or country code. Other props go to SelectField.
 * @param {(language: string) => object[]} props.listOptions listCurrencies or listCountries.
 */
export default function RegionOptionField({
  label,
  value,
  onChange,
  listOptions,
  searchPlaceholder,
  ...selectProps
}) {
  const { i18n } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const options = listOptions(i18n.language);
  const selectedOptions = options.filter((option) => option.id === value);
  const otherOptions = options.filter((option) => option.id !== value);

  return (
    <>
      <SelectField
        {...selectProps}
        label={label}
        value={selectedOptions[0]?.name ?? value}
        onPress={() => setIsPickerVisible(true)}
      />
      <PickerSheet
        isVisible={isPickerVisible}
        title={label}
        searchPlaceholder={searchPlaceholder}
        searchItems={(query) => searchRegionOptions([...selectedOptions, ...otherOptions], query)}
        getRowProps={({ name, detail }) => ({ title: name, subtitle: detail })}
        selectedId={value}
        onSelect={(option) => onChange(option.id)}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
