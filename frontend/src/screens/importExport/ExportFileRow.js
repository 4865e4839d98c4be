import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { IconTile, ListRow } from '../../components';
import { useTheme } from '../../hooks/useTheme';

const APPEARANCE_BY_FILE_STATUS = {
  unopened: { icon: 'share-outline', tone: 'blue' },
  preparing: { icon: 'hourglass-outline', tone: 'blue' },
  opened: { icon: 'checkmark', tone: 'teal' },
};

/** One file from useExportFiles. */
export default function ExportFileRow({ title, file: { status, sheets }, isDisabled, onPress }) {
  const { t } = useTranslation('importExport');
  const { colors } = useTheme();
  const tile = <IconTile {...APPEARANCE_BY_FILE_STATUS[status]} />;

  if (status === 'preparing') {
    // The native indicator keeps spinning while writeXlsx blocks the JavaScript thread.
    const spinner = <ActivityIndicator aria-hidden color={colors.primaryText} />;
    return <ListRow leading={tile} title={title} subtitle={t('export.preparing')} trailing={spinner} />;
  }
  return (
    <ListRow
      leading={tile}
      title={title}
      subtitle={sheets.map(({ name }) => name).join(', ')}
      chevron="forward"
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
}
