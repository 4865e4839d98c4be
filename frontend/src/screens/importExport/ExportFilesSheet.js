import { useTranslation } from 'react-i18next';

import { Button, IconTile, ListRow, Sheet } from '../../components';

const OPENED_TILE = { icon: 'checkmark', tone: 'teal' };
const UNOPENED_TILE = { icon: 'share-outline', tone: 'blue' };

/**
 * Lists the files of a large export, because the system's share sheet takes one at a time.
 * @param {object[]} props.files From useExportFiles.
 */
export default function ExportFilesSheet({ isVisible, files, onShare, onClose }) {
  const { t } = useTranslation('importExport');
  const isPreparing = files.some(({ status }) => status === 'preparing');

  return (
    <Sheet
      isPadded={false}
      isVisible={isVisible}
      title={t('export.files.title', { fileCount: files.length })}
      subtitle={t('export.files.hint')}
      footer={<Button variant="secondary" label={t('done')} onPress={onClose} />}
      onClose={onClose}
    >
      {files.map((file, index) => (
        <ListRow
          key={file.fileName}
          leading={<IconTile {...(file.status === 'opened' ? OPENED_TILE : UNOPENED_TILE)} />}
          title={t('export.files.name', { number: index + 1 })}
          subtitle={
            file.status === 'preparing'
              ? t('export.preparing')
              : file.sheets.map(({ name }) => name).join(', ')
          }
          chevron="forward"
          isDisabled={isPreparing}
          onPress={() => onShare(file)}
        />
      ))}
    </Sheet>
  );
}
