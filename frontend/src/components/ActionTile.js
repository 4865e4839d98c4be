import { StyleSheet } from 'react-native';

import { radii } from '../constants/theme';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import PressableScale from './PressableScale';

/**
 * A quick action for a TileRow: an icon on a raised square, above its label.
 * @param {string} props.icon An Ionicons name.
 * @param {string} props.label
 * @param {string} [props.tone] One of TONES.
 */
export default function ActionTile({ icon, label, tone = 'teal', onPress, isDisabled }) {
  return (
    <PressableScale aria-label={label} onPress={onPress} isDisabled={isDisabled} style={styles.tile}>
      <Card isPadded={false} style={styles.square}>
        <Icon name={icon} size={24} color={tone} />
      </Card>
      <AppText variant="caption" align="center" maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 6 },
  square: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    borderRadius: radii.button,
  },
  // With the cap on its scale, this keeps a long word on one line at 360 dp.
  label: { marginHorizontal: -6, letterSpacing: -0.3 },
});
