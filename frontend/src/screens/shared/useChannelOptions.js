import { useTranslation } from 'react-i18next';

export function useChannelOptions() {
  const { t } = useTranslation('messages');
  return [
    { value: 'whatsapp', icon: 'logo-whatsapp', label: 'WhatsApp' },
    { value: 'sms', icon: 'chatbubble-outline', label: t('sms') },
  ];
}
