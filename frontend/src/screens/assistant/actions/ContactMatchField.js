import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listMatches } from '../../../domain/chatActionDraft';
import { getRecord } from '../../../domain/records';
import { useRecords } from '../../../hooks/useRecords';
import { formatPhone } from '../../../utils/phone';
import { joinDetails } from '../../../utils/text';
import ContactAvatar from '../../shared/ContactAvatar';
import ContactPickerSheet from '../../shared/ContactPickerSheet';
import { useCreateAndSelect } from '../../shared/useCreateAndSelect';
import FieldRow from './FieldRow';
import MatchList from './MatchList';
import MatchRow, { MATCH_IMAGE_SIZE } from './MatchRow';
import UnmatchedName from './UnmatchedName';

/**
 * The contact of `action`, which the user picks unless exactly one matched.
 * @param {?string} props.value A contact id.
 * @param {boolean} [props.isOptional] Offers to link none of the matches.
 */
export default function ContactMatchField({ label, action, value, isOptional = false, error, onChange }) {
  const { t } = useTranslation('assistant');
  const records = useRecords();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const selectContact = ({ id }) => onChange(id);
  const openContactForm = useCreateAndSelect({
    entity: 'contact',
    routeName: 'ContactForm',
    onSelect: selectContact,
  });
  const { contactIds, contactName, selections } = action;
  const matches = listMatches(records, 'contact', contactIds);
  const isUnlinked = selections?.contactId === null;
  const isUnresolved = value === null && !isUnlinked;

  function getRowProps(contact) {
    return {
      leading: <ContactAvatar contact={contact} size={MATCH_IMAGE_SIZE} />,
      subtitle: joinDetails([
        t(`common:contactType.${contact.type}`),
        contact.phone && formatPhone(contact.phone),
      ]),
    };
  }

  return (
    <FieldRow
      label={label}
      value={isUnlinked ? t('action.noContact') : getRecord(records, 'contact', value)?.name}
      placeholder={t(matches.length > 0 ? 'action.seeAll' : 'action.choose')}
      isEditable={matches.length !== 1 || matches[0].id !== value}
      error={error}
      onPress={() => setIsPickerVisible(true)}
    >
      {isUnresolved && <MatchList matches={matches} getRowProps={getRowProps} onSelect={selectContact} />}
      {isUnresolved && isOptional && contactIds.length > 0 && (
        <MatchRow
          leading={<ContactAvatar size={MATCH_IMAGE_SIZE} />}
          title={t('action.noContact')}
          onPress={() => onChange(null)}
        />
      )}
      {isUnresolved && Boolean(contactName) && (
        <UnmatchedName
          text={t('action.unmatchedContact', { name: contactName })}
          createLabel={t('common:contactPicker.create')}
          onCreate={() => openContactForm({ name: contactName })}
        />
      )}
      <ContactPickerSheet
        isVisible={isPickerVisible}
        title={label}
        selectedId={value}
        onSelect={selectContact}
        onClose={() => setIsPickerVisible(false)}
      />
    </FieldRow>
  );
}
