import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../components';
import { buildSaveEdits } from '../../domain/edits';
import { useBusiness } from '../../hooks/useBusiness';
import { useDateTimePicker } from '../../hooks/useDateTimePicker';
import { useFormatters } from '../../hooks/useFormatters';
import { useSaveWithFeedback } from '../../hooks/useSaveWithFeedback';
import LeadDaysForm from './LeadDaysForm';
import SettingsGroup from './SettingsGroup';
import SettingsRow from './SettingsRow';

export default function FollowUpGroup() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const business = useBusiness();
  const saveWithFeedback = useSaveWithFeedback();
  const [isLeadDaysSheetVisible, setIsLeadDaysSheetVisible] = useState(false);

  function saveFields(fields) {
    const edits = buildSaveEdits('business', { id: business.id, original: business, fields });
    return saveWithFeedback(edits, { message: t('saved') });
  }

  async function saveLeadDays(fields) {
    if (await saveFields(fields)) {
      setIsLeadDaysSheetVisible(false);
    }
  }

  const { openPicker, picker } = useDateTimePicker({
    mode: 'time',
    title: t('notifyTime.title'),
    value: business.notifyTime,
    onChange: (notifyTime) => saveFields({ notifyTime }),
  });

  return (
    <>
      <SettingsGroup label={t('groups.followUp')}>
        <SettingsRow
          icon="alarm-outline"
          tone="orange"
          title={t('notifyTime.title')}
          subtitle={t('notifyTime.value', { time: formatTime(business.notifyTime) })}
          onPress={openPicker}
        />
        <SettingsRow
          icon="refresh-outline"
          tone="amber"
          title={t('leadDays.title')}
          subtitle={t('leadDays.value', { count: business.restockLeadDays })}
          onPress={() => setIsLeadDaysSheetVisible(true)}
        />
        <SettingsRow
          icon="chatbubble-outline"
          tone="blue"
          title={t('messages:title')}
          subtitle={t('messagesHint')}
          onPress={() => navigation.navigate('MessageSettings')}
        />
      </SettingsGroup>
      {picker}
      <Sheet
        isVisible={isLeadDaysSheetVisible}
        title={t('leadDays.title')}
        onClose={() => setIsLeadDaysSheetVisible(false)}
      >
        <LeadDaysForm restockLeadDays={business.restockLeadDays} onSubmit={saveLeadDays} />
      </Sheet>
    </>
  );
}
