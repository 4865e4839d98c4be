import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { getBusiness } from '../../domain/records';
import { useBusinessStore } from '../../hooks/useBusinessStore';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { normalizePhone } from '../../utils/phone';
import { buildCallUrl, buildMessageUrl } from '../../utils/phoneLinks';
import { formatDraft, getTemplateText } from '../shared/messageDrafts';

/**
 * Opens the system dialer or a messenger; nothing is sent. `onOpened(contact, kind)` is called once the other
 * app has opened. A contact without a usable number leads to the contact form.
 */
export function useContactLinks({ onOpened }) {
  const { t } = useTranslation('messages');
  const { linking } = useServices();
  const navigation = useNavigation();
  const businessStore = useBusinessStore();
  const formatters = useFormatters();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();

  return useMemo(() => {
    async function offerToAddPhone(contact) {
      const isConfirmed = await confirm({
        title: t('missingPhone.title'),
        message: t('missingPhone.message', { name: contact.name }),
        confirmLabel: t('missingPhone.confirm'),
      });
      if (isConfirmed) {
        navigation.navigate('ContactForm', { id: contact.id, shouldFocusPhone: true });
      }
    }

    async function openLink(contact, kind, buildUrl) {
      const { countryCode } = getBusiness(businessStore.getState().records);
      const phone = normalizePhone(contact.phone ?? '', countryCode ?? undefined);
      if (!phone) {
        await offerToAddPhone(contact);
        return;
      }
      try {
        await linking.openUrl(buildUrl(phone));
        onOpened(contact, kind);
      } catch {
        showSnackbar({ message: t(`openFailed.${kind}`) });
      }
    }

    function openDraft(channel, message) {
      const templateText = getTemplateText(businessStore.getState().records, message.reason, t);
      const text = formatDraft(templateText, message, formatters);
      return openLink(message.contact, 'message', (phone) =>
        buildMessageUrl({ channel, platform: Platform.OS, phone, text }),
      );
    }

    return { callContact: (contact) => openLink(contact, 'call', buildCallUrl), openDraft };
  }, [businessStore, confirm, formatters, linking, navigation, onOpened, showSnackbar, t]);
}
