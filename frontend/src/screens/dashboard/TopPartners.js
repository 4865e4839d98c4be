import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow } from '../../components';
import { listTopPartners } from '../../domain/team';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import DashboardSection from './DashboardSection';
import PartnerRow from './PartnerRow';

/** The partners with the most points in `month`. */
export default function TopPartners({ month }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const records = useRecords();
  const today = useToday();
  const members = listTopPartners(records, month, today);

  if (members.length === 0) {
    return (
      <DashboardSection title={t('partners.title')}>
        <ListRow
          leading={<Avatar icon="person-add-outline" tone="teal" />}
          title={t('partners.emptyTitle')}
          subtitle={t('partners.emptyMessage')}
          chevron="forward"
          onPress={() => navigation.navigate('ContactForm', { draft: { type: 'partner' } })}
        />
      </DashboardSection>
    );
  }
  return (
    <DashboardSection
      title={t('partners.title')}
      action={{ label: t('partners.seeTeam'), onPress: () => navigation.navigate('Team', { month }) }}
    >
      {members.map((member) => (
        <PartnerRow key={member.contact.id} member={member} month={month} />
      ))}
    </DashboardSection>
  );
}
