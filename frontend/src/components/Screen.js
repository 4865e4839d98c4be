import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../hooks/useThemedStyles';

/** The page container: a ScreenHeader followed by a ScreenList, ScreenScrollView or FormLayout. */
export default function Screen({ style, ...viewProps }) {
  const styles = useThemedStyles(createStyles);
  return <View {...viewProps} style={[styles.screen, style]} />;
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
  });
