import { StyleSheet, View } from 'react-native';

import { radii } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import AppText from './AppText';
import Icon from './Icon';
import PressableScale from './PressableScale';

/** One item of FloatingTabBar. As in system tab bars, the label has a fixed size and a long press enlarges it on iOS. */
export default function TabBarItem({ label, icon, isRaised, isActive, onPress }) {
  const styles = useThemedStyles(createStyles);
  const roleProps = isRaised ? { role: 'button' } : { role: 'tab', 'aria-selected': isActive };

  return (
    <PressableScale
      {...roleProps}
      aria-label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      pressedScale={0.92}
      style={[styles.item, isRaised && styles.raised, isActive && styles.active]}
    >
      {isRaised ? (
        <View style={styles.circle}>
          <Icon name={icon} size={28} color="onAccent" />
        </View>
      ) : (
        <Icon name={isActive ? icon : `${icon}-outline`} size={22} color="onPrimary" />
      )}
      <AppText
        variant={isActive ? 'captionStrong' : 'caption'}
        color="onPrimary"
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    item: {
      flexGrow: 1,
      flexBasis: 0,
      alignItems: 'center',
      justifyContent: 'space-between',
      height: 54,
      paddingVertical: 6,
      borderRadius: 22,
    },
    raised: { flexGrow: 0, flexBasis: 52, height: '100%', paddingTop: 0 },
    active: { backgroundColor: colors.activeTab },
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 52,
      height: 52,
      borderRadius: radii.pill,
      backgroundColor: colors.accent,
      boxShadow: shadows.floating,
    },
    label: { letterSpacing: -0.2 },
  });
