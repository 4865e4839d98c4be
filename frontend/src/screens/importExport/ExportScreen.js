import { useTranslation } from 'react-i18next';

import {
  AppText,
  EmptyState,
  FormLayout,
  IconTile,
  ListSkeleton,
  RowGroup,
  Screen,
  ScreenHeader,
} from '../../components';
import { countTableRecords, EXPORT_TABLE_NAMES } from '../../domain/export/exportSheets';
import { useRecords } from '../../hooks/useRecords';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import SyncBanner from '../shared/SyncBanner';
import SyncedScrollView from '../shared/SyncedScrollView';
import CheckRow from './CheckRow';
import ExportFilesSheet from './ExportFilesSheet';
import FirstSyncButton from './FirstSyncButton';
import { APPEARANCE_BY_KIND } from './tileAppearance';
import { useExportFiles } from './useExportFiles';
import { useSelection } from './useSelection';

export default function ExportScreen({ navigation }) {
  const { t } = useTranslation('importExport');
  const records = useRecords();
  const hasCompletedFirstSync = useSyncStatus((status) => status.hasCompletedFirstSync);
  const { selectedKeys, setSelected } = useSelection(EXPORT_TABLE_NAMES);
  const { files, isExporting, isListVisible, exportTables, shareFile, closeList } = useExportFiles();
  const tableNames = EXPORT_TABLE_NAMES.filter((name) => countTableRecords(records, name) > 0);
  const selectedNames = tableNames.filter((name) => selectedKeys.has(name));

  const emptyState = (
    <EmptyState
      icon="document-outline"
      title={t('export.empty.title')}
      message={t('export.empty.message')}
      action={{
        label: t('export.empty.action'),
        icon: 'person-add-outline',
        onPress: () => navigation.navigate('ContactForm'),
      }}
    />
  );
  const footer = (
    <FirstSyncButton
      icon="share-outline"
      label={t(isExporting ? 'export.preparing' : 'export.share')}
      isLoading={isExporting}
      isDisabled={selectedNames.length === 0}
      onPress={() => exportTables(records, selectedNames)}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('export.title')} onBack={navigation.goBack}>
        <AppText color="onPrimary" align="center">
          {t('export.description')}
        </AppText>
      </ScreenHeader>
      {tableNames.length === 0 ? (
        <SyncedScrollView>
          {hasCompletedFirstSync ? emptyState : <ListSkeleton leading="tile" />}
        </SyncedScrollView>
      ) : (
        <FormLayout footer={footer}>
          <SyncBanner />
          <RowGroup>
            {tableNames.map((name) => (
              <CheckRow
                key={name}
                leading={<IconTile {...APPEARANCE_BY_KIND[name]} />}
                title={t(`workbook.sheets.${name}`)}
                subtitle={t('export.recordCount', { count: countTableRecords(records, name) })}
                isChecked={selectedKeys.has(name)}
                onPress={() => setSelected([name], !selectedKeys.has(name))}
              />
            ))}
          </RowGroup>
        </FormLayout>
      )}
      <ExportFilesSheet isVisible={isListVisible} files={files} onShare={shareFile} onClose={closeList} />
    </Screen>
  );
}
