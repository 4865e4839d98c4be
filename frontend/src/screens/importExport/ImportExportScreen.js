import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, GroupLabel, IconTile, ListRow, RowGroup, Screen, ScreenHeader } from '../../components';
import { IMPORT_KINDS } from '../../domain/import/importFields';
import SyncedScrollView from '../shared/SyncedScrollView';
import { APPEARANCE_BY_KIND } from './tileAppearance';

export default function ImportExportScreen({ navigation }) {
  const { t } = useTranslation('importExport');

  return (
    <Screen>
      <ScreenHeader title={t('hub.title')} onBack={navigation.goBack}>
        <AppText color="onPrimary" align="center">
          {t('hub.tagline')}
        </AppText>
      </ScreenHeader>
      <SyncedScrollView>
        <View>
          <GroupLabel label={t('hub.fromPhone')} />
          <RowGroup>
            <ListRow
              leading={<IconTile icon="phone-portrait-outline" tone="orange" />}
              title={t('addressBook.title')}
              subtitle={t('hub.addressBookHint')}
              chevron="forward"
              onPress={() => navigation.navigate('AddressBookImport')}
            />
          </RowGroup>
        </View>
        <View>
          <GroupLabel label={t('hub.fromFile')} />
          <RowGroup>
            {IMPORT_KINDS.map((kind) => (
              <ListRow
                key={kind}
                leading={<IconTile {...APPEARANCE_BY_KIND[kind]} />}
                title={t(`kinds.${kind}.name`)}
                subtitle={t(`kinds.${kind}.hint`)}
                chevron="forward"
                onPress={() => navigation.navigate('FileImport', { kind })}
              />
            ))}
          </RowGroup>
        </View>
        <View>
          <GroupLabel label={t('hub.yourData')} />
          <RowGroup>
            <ListRow
              leading={<IconTile icon="share-outline" tone="gray" />}
              title={t('export.title')}
              subtitle={t('hub.exportHint')}
              chevron="forward"
              onPress={() => navigation.navigate('Export')}
            />
          </RowGroup>
        </View>
      </SyncedScrollView>
    </Screen>
  );
}
