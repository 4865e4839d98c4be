import { StyleSheet } from 'react-native';

import { AppText, Icon, PressableOpacity } from '../../components';

/** An icon and a label on the header. Other props go to PressableOpacity. */
export default function HeaderTextButton({ icon, label, ...pressableProps }) {
  return (
    <PressableOpacity {...pressableProps} style={styles.button}>
      <Icon name={icon} size={14} color="onPrimary" />
      <AppText variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
