import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import FileStep from './FileStep';
import PickedFileSteps from './PickedFileSteps';

const STEPS = ['file', 'columns', 'preview', 'import'];

export default function FileImportScreen({ route }) {
  const { kind } = route.params;
  const { t } = useTranslation('importExport');
  const [file, setFile] = useState(null);
  const flow = { kind, title: t(`kinds.${kind}.title`), steps: STEPS, hasRowNumbers: true };

  if (!file) {
    return <FileStep flow={flow} onRead={setFile} />;
  }
  return <PickedFileSteps flow={flow} file={file} onBack={() => setFile(null)} />;
}
