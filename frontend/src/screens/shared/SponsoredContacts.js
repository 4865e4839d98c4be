import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, GroupLabel, ListRow, RowGroup } from '../../components';
import { getCurrentRank } from '../../domain/contactSummary';
import { listSponsoredContacts } from '../../domain/team';
import { useRecords } from '../../hooks/useRecords';
import { joinDetails } from '../../utils/text';
import ContactAvatar from './ContactAvatar';

// The rows are in a list header, which is not virtualized, so they are rendered one page at a time.
const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 20;

/** The contacts whom `sponsorId` sponsors directly, and a row that adds one. */
export default function SponsoredContacts({ sponsorId }) {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const records = useRecords();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const contacts = listSponsoredContacts(records, sponsorId);
  const hiddenCount = contacts.length - rowCount;

  return (
    <View>
      <GroupLabel label={t('partnerSection.sponsored')} />
      <RowGroup>
        {contacts.slice(0, rowCount).map((contact) => (
          <ListRow
            key={contact.id}
            leading={<ContactAvatar contact={contact} />}
            title={contact.name}
            subtitle={joinDetails([t(`common:contactType.${contact.type}`), getCurrentRank(contact)])}
            chevron="forward"
            onPress={() => navigation.push('ContactDetail', { id: contact.id })}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="text"
            label={t('partnerSection.showMore', { hiddenCount })}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
        <ListRow
          leading={<Avatar icon="add" tone="gray" />}
          title={t('addPartner')}
          titleColor="primaryText"
          subtitle={t('partnerSection.addHint')}
          onPress={() => navigation.navigate('ContactForm', { draft: { type: 'partner', sponsorId } })}
        />
      </RowGroup>
    </View>
  );
}
