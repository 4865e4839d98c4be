import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton } from '../../components';
import { useRequestWithSnackbar } from '../shared/useRequestWithSnackbar';
import { useMemberActions } from './useMemberActions';

/** The owner's menu for a co-owner or an invitation. */
export default function MemberMenu({ member }) {
  const { t } = useTranslation('settings');
  const { sendInvitation, confirmAndRemove } = useMemberActions();
  const resendRequest = useRequestWithSnackbar(() => sendInvitation(member));
  const removeRequest = useRequestWithSnackbar(() => confirmAndRemove(member));
  const [isVisible, setIsVisible] = useState(false);
  const isInvited = member.status === 'invited';

  const resendAction = {
    icon: 'paper-plane-outline',
    label: t('invite.resend'),
    onPress: resendRequest.send,
  };
  const removeAction = {
    icon: 'person-remove-outline',
    label: t(`removal.${member.status}.label`),
    isDestructive: true,
    onPress: removeRequest.send,
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('members.manage', { email: member.email })}
        isDisabled={resendRequest.isPending || removeRequest.isPending}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        isVisible={isVisible}
        title={t(isInvited ? 'members.invitation' : 'members.roles.coowner')}
        subtitle={member.email}
        actions={isInvited ? [resendAction, removeAction] : [removeAction]}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}
