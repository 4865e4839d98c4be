import { useTranslation } from 'react-i18next';

import { Avatar, Sheet } from '../../components';
import { formatPhone } from '../../utils/phone';
import { joinDetails } from '../../utils/text';
import ContactAvatar from '../shared/ContactAvatar';
import CheckRow from './CheckRow';

/** @param {(contactId: string | null) => void} props.onAnswer Null means a different person. */
export default function MatchQuestionSheet({ isVisible, question, onAnswer, onClose }) {
  const { t } = useTranslation('importExport');
  const { name, phone, candidates, selectedId } = question;
  const getPhoneText = (value) => (value ? formatPhone(value) : t('noPhone'));

  return (
    <Sheet
      isPadded={false}
      isVisible={isVisible}
      title={t('questions.title', { name })}
      subtitle={getPhoneText(phone)}
      onClose={onClose}
    >
      {candidates.map((contact) => (
        <CheckRow
          key={contact.id}
          role="radio"
          leading={<ContactAvatar contact={contact} />}
          title={contact.name}
          subtitle={joinDetails([t(`common:contactType.${contact.type}`), getPhoneText(contact.phone)])}
          isChecked={contact.id === selectedId}
          onPress={() => onAnswer(contact.id)}
        />
      ))}
      <CheckRow
        role="radio"
        leading={<Avatar icon="person-add-outline" tone="gray" />}
        title={t('questions.differentPerson')}
        subtitle={t('questions.newPerson')}
        isChecked={selectedId === null}
        onPress={() => onAnswer(null)}
      />
    </Sheet>
  );
}
