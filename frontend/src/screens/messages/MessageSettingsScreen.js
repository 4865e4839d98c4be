import { useTranslation } from 'react-i18next';

import {
  Card,
  ChoiceField,
  GroupLabel,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
} from '../../components';
import { MESSAGE_REASONS } from '../../domain/messageTemplates';
import { usePreference } from '../../hooks/usePreference';
import { useRecords } from '../../hooks/useRecords';
import { getTemplateText } from '../shared/messageDrafts';
import { REASON_STYLES } from '../shared/reasonStyles';
import SyncedScrollView from '../shared/SyncedScrollView';
import { useChannelOptions } from '../shared/useChannelOptions';
import { useTemplatePreview } from './useTemplatePreview';

export default function MessageSettingsScreen({ navigation }) {
  const { t } = useTranslation('messages');
  const records = useRecords();
  const channelOptions = useChannelOptions();
  const formatPreview = useTemplatePreview();
  const [channel, setChannel] = usePreference('messageChannel');

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={navigation.goBack} />
      <SyncedScrollView>
        <Card>
          <ChoiceField
            label={t('channel')}
            hint={t('neverAutomatic')}
            options={channelOptions}
            value={channel}
            onChange={setChannel}
          />
        </Card>
        <GroupLabel label={t('templates')} detail={t('examples')} />
        <RowGroup>
          {MESSAGE_REASONS.map((reason) => (
            <ListRow
              key={reason}
              leading={
                <IconTile icon={`${REASON_STYLES[reason].icon}-outline`} tone={REASON_STYLES[reason].tone} />
              }
              title={t(`myDay:reasons.${reason}`)}
              subtitle={formatPreview(getTemplateText(records, reason, t))}
              chevron="forward"
              onPress={() => navigation.navigate('MessageTemplateForm', { reason })}
            />
          ))}
        </RowGroup>
      </SyncedScrollView>
    </Screen>
  );
}
