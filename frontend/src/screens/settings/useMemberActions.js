import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../hooks/useConfirm';
import { useFormatters } from '../../hooks/useFormatters';
import { useSessionActions } from '../../hooks/useSessionActions';
import { useSnackbar } from '../../hooks/useSnackbar';

/** Returns the owner's actions on members. Each confirms its success in a snackbar, and throws on failure. */
export function useMemberActions() {
  const { t } = useTranslation('settings');
  const { languageTag } = useFormatters();
  const { inviteMember, removeMember } = useSessionActions();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();

  async function sendInvitation({ email }) {
    await inviteMember({ email, locale: languageTag });
    showSnackbar({ message: t('invite.sent') });
  }

  /** Removes an active member or cancels an invitation. */
  async function confirmAndRemove({ id, email, status }) {
    const isConfirmed = await confirm({
      title: t(`removal.${status}.title`),
      message: t(`removal.${status}.message`, { email }),
      confirmLabel: t(`removal.${status}.label`),
      cancelLabel: t(`removal.${status}.keep`),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeMember(id);
      showSnackbar({ message: t(`removal.${status}.done`) });
    }
  }

  return { sendInvitation, confirmAndRemove };
}
