import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '../../components';
import { spacing } from '../../constants/theme';

export default function HintRow({ icon, text }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color="primaryText" />
      <AppText variant="label" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xs },
  text: { flex: 1 },
});
