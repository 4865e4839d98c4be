import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow, Sheet } from '../../components';
import { usePreference } from '../../hooks/usePreference';
import SettingsRow from './SettingsRow';

/**
 * Shows the preference `name` and opens a sheet of its `values`. Other props go to SettingsRow.
 * @param {'language'|'appearance'} props.name Also the key of the preference's texts.
 */
export default function PreferenceRow({ name, values, ...rowProps }) {
  const { t } = useTranslation('settings', { keyPrefix: name });
  const [selectedValue, setSelectedValue] = usePreference(name);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectValue(value) {
    setIsSheetVisible(false);
    setSelectedValue(value);
  }

  return (
    <>
      <SettingsRow
        {...rowProps}
        title={t('title')}
        subtitle={t(selectedValue)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('title')}
        onClose={() => setIsSheetVisible(false)}
        isPadded={false}
      >
        {values.map((value) => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            title={t(value)}
            trailing={
              value === selectedValue ? (
                <Icon name="checkmark-circle" size={24} color="primaryText" />
              ) : (
                <Icon name="ellipse-outline" size={24} color="inputBorder" />
              )
            }
            onPress={() => selectValue(value)}
          />
        ))}
      </Sheet>
    </>
  );
}
