import { StyleSheet, View } from 'react-native';

import { AppText, Button } from '../../../components';
import { spacing } from '../../../constants/theme';

/** The notice for a name that matched no record, and the button that creates one. */
export default function UnmatchedName({ text, createLabel, onCreate }) {
  return (
    <View style={styles.container}>
      <AppText variant="caption" color="amber">
        {text}
      </AppText>
      <Button variant="dashed" icon="add" label={createLabel} onPress={onCreate} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginTop: -spacing.sm, paddingBottom: 6 },
});
