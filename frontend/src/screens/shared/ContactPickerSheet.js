import { useTranslation } from 'react-i18next';

import { PickerSheet } from '../../components';
import { searchContacts } from '../../domain/contactSearch';
import { useRecords } from '../../hooks/useRecords';
import { formatPhone } from '../../utils/phone';
import { joinDetails } from '../../utils/text';
import ContactAvatar from './ContactAvatar';
import { useCreateAndSelect } from './useCreateAndSelect';

/**
 * Picks a contact, or creates one. Other props (`isVisible`, `title`, `selectedId`, `onClose`) go to PickerSheet.
 * @param {(contact: object) => void} props.onSelect
 * @param {string} [props.type] Limits the list, and a created contact, to one type.
 */
export default function ContactPickerSheet({ type, onSelect, ...sheetProps }) {
  const { t } = useTranslation();
  const records = useRecords();
  const openContactForm = useCreateAndSelect({ entity: 'contact', routeName: 'ContactForm', onSelect });

  function getRowProps(contact) {
    return {
      leading: <ContactAvatar contact={contact} />,
      title: contact.name,
      subtitle: joinDetails([t(`contactType.${contact.type}`), contact.phone && formatPhone(contact.phone)]),
    };
  }

  return (
    <PickerSheet
      {...sheetProps}
      searchItems={(query) => searchContacts(records, { query, type })}
      getRowProps={getRowProps}
      onSelect={onSelect}
      searchPlaceholder={t('contactPicker.search')}
      emptyState={{
        icon: 'people-outline',
        title: t('contactPicker.emptyTitle'),
        message: t('contactPicker.emptyMessage'),
      }}
      createAction={{ label: t('contactPicker.create'), onPress: (name) => openContactForm({ name, type }) }}
    />
  );
}
