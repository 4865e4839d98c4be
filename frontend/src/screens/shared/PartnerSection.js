import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { listPartnerChartPoints } from '../../domain/partnerPoints';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { getMonth } from '../../utils/dates';
import PointsChart from './PointsChart';
import SponsoredContacts from './SponsoredContacts';

/** A partner's six months of points and the people they sponsor. A bar opens that month's points for editing. */
export default function PartnerSection({ contact }) {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const records = useRecords();
  const currentMonth = getMonth(useToday());

  return (
    <>
      <PointsChart
        entries={listPartnerChartPoints(records, contact.id, currentMonth)}
        selectedMonth={currentMonth}
        onSelectMonth={(month) => navigation.navigate('PartnerPointsForm', { contactId: contact.id, month })}
        emptyMessage={t('partnerSection.chartEmpty')}
      />
      <SponsoredContacts sponsorId={contact.id} />
    </>
  );
}
