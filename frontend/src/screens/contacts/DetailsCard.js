import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DetailRow, ListRow, RowGroup } from '../../components';
import { spacing } from '../../constants/theme';
import { PARTNER_CHECK_IN_DAYS } from '../../domain/lastContact';
import { useRecord } from '../../hooks/useRecord';
import { formatPhone } from '../../utils/phone';
import ContactAvatar from '../shared/ContactAvatar';
import ContactNotes from './ContactNotes';

/** The phone, follow-up interval, notes and sponsor of `contact`. */
export default function DetailsCard({ contact }) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const sponsor = useRecord('contact', contact.sponsorId);
  const followUpDays = contact.type === 'partner' ? PARTNER_CHECK_IN_DAYS : contact.followUpDays;

  return (
    <RowGroup dividerInset="none">
      <View style={styles.values}>
        <DetailRow
          label={t('details.phone')}
          value={contact.phone ? formatPhone(contact.phone) : t('details.noPhone')}
          valueColor={contact.phone ? 'text' : 'placeholder'}
        />
        <DetailRow
          label={t('details.followUp')}
          value={t('details.followUpInterval', { count: followUpDays })}
        />
      </View>
      {contact.notes ? <ContactNotes notes={contact.notes} /> : null}
      {sponsor && (
        <ListRow
          leading={<ContactAvatar contact={sponsor} />}
          overline={t('details.sponsor')}
          title={sponsor.name}
          chevron="forward"
          onPress={() => navigation.push('ContactDetail', { id: sponsor.id })}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  values: { paddingHorizontal: spacing.lg, paddingVertical: spacing.cardGap },
});
