import { Image, StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';

/**
 * The decorative square behind Avatar and IconTile. `children` stay visible until `source` has loaded.
 * @param {string} props.fill A palette key.
 */
export default function TintedBox({ fill, size, borderRadius, source, children }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.box, { width: size, height: size, borderRadius, backgroundColor: colors[fill] }]}
    >
      {children}
      {source && <Image source={source} style={StyleSheet.absoluteFill} accessibilityIgnoresInvertColors />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
