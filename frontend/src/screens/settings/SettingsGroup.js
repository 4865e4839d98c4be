import { View } from 'react-native';

import { GroupLabel, RowGroup } from '../../components';

export default function SettingsGroup({ label, children }) {
  return (
    <View>
      <GroupLabel label={label} />
      <RowGroup>{children}</RowGroup>
    </View>
  );
}
