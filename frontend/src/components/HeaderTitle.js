import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import AppText from './AppText';

// Beside an avatar and buttons, two lines of the `figure` variant cut a longer title.
const MAX_SHORT_TITLE_LENGTH = 24;

/**
 * A start-aligned title and subtitle on a ScreenHeader.
 * @param {ReactNode} [props.leading] Usually an Avatar with `isOnHeader`.
 * @param {ReactNode} [props.trailing] Usually IconButtons of variant 'headerFilled'.
 */
export default function HeaderTitle({ title, subtitle, leading, trailing }) {
  const isLong = title.length > MAX_SHORT_TITLE_LENGTH;

  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant={isLong ? 'section' : 'figure'}
          color="onPrimary"
          numberOfLines={isLong ? 3 : 2}
        >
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
