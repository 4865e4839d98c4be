import { ActivityIndicator } from 'react-native';

import { IconTile, ListRow } from '../../components';
import { useTheme } from '../../hooks/useTheme';

/**
 * A ListRow with an icon tile and a chevron. Other props go to ListRow.
 * @param {boolean} [props.isLoading] Shows a spinner in place of the chevron.
 */
export default function SettingsRow({ icon, tone, isLoading = false, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      aria-busy={isLoading}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={isLoading && <ActivityIndicator aria-hidden color={colors.primaryText} />}
      chevron={!isLoading && 'forward'}
      {...rowProps}
    />
  );
}
