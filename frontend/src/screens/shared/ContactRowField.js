import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecord } from '../../hooks/useRecord';
import ContactAvatar from './ContactAvatar';
import ContactPickerSheet from './ContactPickerSheet';
import SelectRow from './SelectRow';

/** A ContactField in the shape of a row, for a RowGroup. Other props go to SelectRow. */
export default function ContactRowField({ label, value, onChange, ...rowProps }) {
  const { t } = useTranslation();
  const contact = useRecord('contact', value);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <>
      <SelectRow
        {...rowProps}
        leading={<ContactAvatar contact={contact} />}
        label={label}
        value={value && (contact?.name ?? t('deletedContact'))}
        onPress={() => setIsPickerVisible(true)}
      />
      <ContactPickerSheet
        isVisible={isPickerVisible}
        title={label}
        selectedId={value}
        onSelect={({ id }) => onChange(id)}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
