import Constants from 'expo-constants';
import { Pressable, StyleSheet, Text } from 'react-native';

/** Rendered outside the app's providers, so it cannot use the app's theme or components. */
export default function DemoButton({ onPress }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={styles.label}>Open demo</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: Constants.statusBarHeight + 12,
    right: 16,
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: 22,
    backgroundColor: 'rgba(0, 0, 0, 0.55)',
  },
  pressed: { opacity: 0.7 },
  label: { color: 'white', fontSize: 14, fontWeight: '600' },
});
