import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import AppText from './AppText';
import Card from './Card';
import IconTile from './IconTile';

/**
 * A destination card. A TileRow holds two per line.
 * @param {string} props.icon An Ionicons name.
 * @param {string} props.tone One of TONES.
 * @param {string} props.title
 * @param {string} [props.subtitle]
 */
export default function MenuTile({ icon, tone, title, subtitle, onPress }) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} tone={tone} />
      <AppText variant="cardTitle" maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: 2, padding: 14 },
  // The negative margin keeps a long word on one line at 360 dp with large text.
  title: { marginTop: spacing.sm, marginEnd: -spacing.cardGap },
});
