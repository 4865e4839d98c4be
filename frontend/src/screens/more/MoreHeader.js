import { useTranslation } from 'react-i18next';

import { Avatar, HeaderTitle, ScreenHeader } from '../../components';
import { listRecords } from '../../domain/records';
import { useBusiness } from '../../hooks/useBusiness';
import { useRecords } from '../../hooks/useRecords';

const countActiveMembers = (records) =>
  listRecords(records, 'member').filter(({ status }) => status === 'active').length;

export default function MoreHeader() {
  const { t } = useTranslation('more');
  const business = useBusiness();
  const memberCount = useRecords(countActiveMembers);

  return (
    <ScreenHeader
      titleContent={
        <HeaderTitle
          leading={<Avatar name={business.name} tone="teal" isOnHeader />}
          title={business.name}
          subtitle={t('memberCount', { count: memberCount })}
        />
      }
    />
  );
}
