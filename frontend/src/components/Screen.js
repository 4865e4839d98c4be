import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../hooks/useThemedStyles';

/** The page container: a ScreenHeader followed by a ScreenList, ScreenScrollView or FormLayout. */
export default function Screen({ children }) {
  const styles = useThemedStyles(createStyles);
  return <View style={styles.screen}>{children}</View>;
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
  });
