import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '../../components';
import ExportFileRow from './ExportFileRow';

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
        <ExportFileRow
          key={file.fileName}
          title={t('export.files.name', { number: index + 1 })}
          file={file}
          isDisabled={isPreparing}
          onPress={() => onShare(file)}
        />
      ))}
    </Sheet>
  );
}
