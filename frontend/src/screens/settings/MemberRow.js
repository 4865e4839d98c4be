import { useTranslation } from 'react-i18next';

import { Avatar, ListRow } from '../../components';
import { typography } from '../../constants/theme';
import { useSession } from '../../hooks/useSession';
import { joinDetails } from '../../utils/text';
import MemberMenu from './MemberMenu';

export default function MemberRow({ member }) {
  const { t } = useTranslation('settings', { keyPrefix: 'members' });
  const isCurrentUser = useSession((session) => session.user?.email === member.email);
  const isManageable = useSession((session) => session.role === 'owner') && !isCurrentUser;
  const isInvited = member.status === 'invited';

  return (
    <ListRow
      leading={isInvited ? <Avatar icon="mail-outline" tone="amber" /> : <Avatar name={member.email} />}
      title={member.email}
      titleStyle={typography.labelStrong}
      subtitle={
        isInvited ? t('notSignedIn') : joinDetails([t(`roles.${member.role}`), isCurrentUser && t('you')])
      }
      action={isManageable && <MemberMenu member={member} />}
    />
  );
}
