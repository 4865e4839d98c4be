import { useTranslation } from 'react-i18next';

import { AppText } from '../../components';

/** The days since the TeamMember `member` was contacted, highlighted when a check-in is due. */
export default function DaysSinceContact({ member: { daysSinceContact, isCheckInDue } }) {
  const { t } = useTranslation('team');

  return (
    <AppText
      variant={isCheckInDue ? 'captionStrong' : 'caption'}
      color={isCheckInDue ? 'amber' : 'textSecondary'}
    >
      {daysSinceContact === null ? t('neverContacted') : t('daysSinceContact', { count: daysSinceContact })}
    </AppText>
  );
}
