import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ListRow } from '../../components';
import { findPartnerPoints } from '../../domain/partnerPoints';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { addMonths } from '../../utils/dates';
import { capitalizeText } from '../../utils/text';
import ContactAvatar from '../shared/ContactAvatar';
import PointsInput from './PointsInput';

/** A partner, with the previous month's points for reference, and the PointsInput for `month`. */
function PointsRow({ draftStore, contact, month, nextContactId }) {
  const { t } = useTranslation('team');
  const { formatNumber, formatShortMonthName } = useFormatters();
  // With enlarged text, the name needs the avatar's width.
  const hasAvatar = useWindowDimensions().fontScale <= 1;
  const previousMonth = addMonths(month, -1);
  const savedPoints = useRecords((records) => findPartnerPoints(records, contact.id, month));
  const previousPoints = useRecords((records) => findPartnerPoints(records, contact.id, previousMonth));

  return (
    <ListRow
      leading={hasAvatar && <ContactAvatar contact={contact} />}
      title={contact.name}
      subtitle={
        previousPoints &&
        t('teamPoints.previousPoints', {
          month: capitalizeText(formatShortMonthName(previousMonth)),
          points: formatNumber(previousPoints),
        })
      }
      action={
        <PointsInput
          // A recycled row must not keep the focus, or the next digits would go to another partner.
          key={contact.id}
          draftStore={draftStore}
          contact={contact}
          month={month}
          savedPoints={savedPoints}
          nextContactId={nextContactId}
        />
      }
    />
  );
}

export default memo(PointsRow);
