import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, RowGroup, Screen } from '../../components';
import SyncedScrollView from '../shared/SyncedScrollView';
import MoreHeader from './MoreHeader';
import MoreTiles from './MoreTiles';

export default function MoreScreen({ navigation }) {
  const { t } = useTranslation('more');
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <MoreHeader />
      <SyncedScrollView ref={scrollViewRef}>
        <MoreTiles />
        <RowGroup>
          <ListRow
            leading={<IconTile icon="swap-vertical-outline" tone="gray" />}
            title={t('importExport')}
            subtitle={t('importExportHint')}
            chevron="forward"
            onPress={() => navigation.navigate('ImportExport')}
          />
          <ListRow
            leading={<IconTile icon="settings-outline" tone="gray" />}
            title={t('settings')}
            subtitle={t('settingsHint')}
            chevron="forward"
            onPress={() => navigation.navigate('Settings')}
          />
        </RowGroup>
      </SyncedScrollView>
    </Screen>
  );
}
