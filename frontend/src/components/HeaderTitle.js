import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import AppText from './AppText';

/**
 * A start-aligned title and subtitle on a ScreenHeader.
 * @param {ReactNode} [props.leading] Usually an Avatar with `isOnHeader`.
 * @param {ReactNode} [props.trailing] Usually IconButtons of variant 'headerFilled'.
 */
export default function HeaderTitle({ title, subtitle, leading, trailing }) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <AppText role="heading" variant="figure" color="onPrimary" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="label" color="onPrimary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  trailing: { flexDirection: 'row', gap: spacing.xs },
});
