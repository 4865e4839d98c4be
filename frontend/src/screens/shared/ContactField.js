import { useTranslation } from 'react-i18next';

import ContactPickerSheet from './ContactPickerSheet';
import RecordField from './RecordField';

/** A RecordField for a contact. `type` limits the choice to one type. */
export default function ContactField({ type, ...fieldProps }) {
  const { t } = useTranslation();

  return (
    <RecordField
      entity="contact"
      icon="person-outline"
      deletedName={t('deletedContact')}
      renderPicker={(pickerProps) => <ContactPickerSheet {...pickerProps} type={type} />}
      {...fieldProps}
    />
  );
}
