import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components';
import { useChannelOptions } from '../shared/useChannelOptions';

/** Asks which messenger to use. */
export default function ChannelSheet({ isVisible, onSelect, onClose }) {
  const { t } = useTranslation('messages');
  const actions = useChannelOptions().map(({ value, icon, label }) => ({
    icon,
    label,
    onPress: () => onSelect(value),
  }));

  return (
    <ActionSheet
      isVisible={isVisible}
      title={t('channelQuestion')}
      subtitle={t('channelHint')}
      actions={actions}
      onClose={onClose}
    />
  );
}
