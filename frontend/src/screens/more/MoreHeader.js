import { useTranslation } from 'react-i18next';

import { Avatar, HeaderTitle, Icon, ScreenHeader } from '../../components';
import { getMembers } from '../../domain/members';
import { useBusiness } from '../../hooks/useBusiness';
import { useRecords } from '../../hooks/useRecords';
import { joinDetails } from '../../utils/text';
import { useSyncSummary } from '../sync/useSyncSummary';

export default function MoreHeader() {
  const { t } = useTranslation('more');
  const business = useBusiness();
  const syncSummary = useSyncSummary();
  const memberCount = useRecords(getMembers).activeMembers.length;
  const details = joinDetails([
    syncSummary.title,
    memberCount > 0 && t('memberCount', { count: memberCount }),
  ]);

  return (
    <ScreenHeader
      titleContent={
        <HeaderTitle
          leading={<Avatar name={business.name} tone="teal" isOnHeader />}
          title={business.name}
          subtitle={
            <>
              <Icon name={syncSummary.icon} size={14} color="onPrimary" /> {details}
            </>
          }
        />
      }
    />
  );
}
