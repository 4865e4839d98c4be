import { useTranslation } from 'react-i18next';

import { AppText, IconTile, ListRow } from '../../components';
import { formatPhone } from '../../utils/phone';

/** A person who may already be a contact, with what the import will do. */
export default function MatchQuestionRow({ question, onPress }) {
  const { t } = useTranslation('importExport');
  const { name, phone, candidates, selectedId } = question;
  const selectedContact = candidates.find(({ id }) => id === selectedId);

  return (
    <ListRow
      leading={<IconTile icon="help" tone="amber" />}
      title={name}
      subtitle={phone ? formatPhone(phone) : t('noPhone')}
      chevron="down"
      onPress={onPress}
    >
      <AppText variant="captionStrong" color="primaryText">
        {selectedContact
          ? t('questions.samePerson', { name: selectedContact.name })
          : t('questions.newPerson')}
      </AppText>
    </ListRow>
  );
}
