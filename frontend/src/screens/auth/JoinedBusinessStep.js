import { useTranslation } from 'react-i18next';

import { Avatar, Button, ListRow, RowGroup } from '../../components';
import { getMembers } from '../../domain/members';
import { useBusiness } from '../../hooks/useBusiness';
import { useRecords } from '../../hooks/useRecords';
import { useSessionExit } from '../settings/useSessionExit';
import AuthLayout from './AuthLayout';

/** An invitation is accepted by signing in, so the user sees whose business it is before entering any data. */
export default function JoinedBusinessStep({ onContinue }) {
  const { t } = useTranslation('auth');
  const business = useBusiness();
  const { owner } = useRecords(getMembers);
  const leaveRequest = useSessionExit('leaveBusiness');

  return (
    <AuthLayout icon="people-outline" title={t('joined.title')} message={t('joined.message')}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={business.name} tone="teal" />}
          title={business.name}
          subtitle={owner ? t('joined.owner', { email: owner.email }) : t('components:loading')}
        />
      </RowGroup>
      <Button label={t('joined.continue')} isDisabled={leaveRequest.isPending} onPress={onContinue} />
      <Button
        variant="text"
        label={t('settings:leaveBusiness.label')}
        isLoading={leaveRequest.isPending}
        onPress={leaveRequest.send}
      />
    </AuthLayout>
  );
}
