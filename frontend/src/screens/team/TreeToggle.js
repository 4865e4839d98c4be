import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, PressableOpacity } from '../../components';
import { radii, sizes } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AVATAR_SIZE, getAvatarCenterOffset, ROW_PADDING } from './treeLayout';

const CIRCLE_SIZE = 22;
const CIRCLE_GAP = 3;

/** Collapses or expands the TeamRow `row`. Its touch target also covers the avatar above the circle. */
export default function TreeToggle({ row: { member, indentLevel }, isCollapsed, onPress }) {
  const { t } = useTranslation('team');
  const styles = useThemedStyles(createStyles);

  return (
    <PressableOpacity
      aria-label={t(isCollapsed ? 'tree.expand' : 'tree.collapse', { name: member.contact.name })}
      aria-expanded={!isCollapsed}
      onPress={onPress}
      style={[styles.target, { start: getAvatarCenterOffset(indentLevel) - sizes.touchTarget / 2 }]}
    >
      <View style={[styles.circle, isCollapsed && styles.collapsed]}>
        <Icon
          name={isCollapsed ? 'add' : 'remove'}
          size={14}
          color={isCollapsed ? 'onPrimary' : 'primaryText'}
        />
      </View>
    </PressableOpacity>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    target: {
      position: 'absolute',
      top: ROW_PADDING,
      alignItems: 'center',
      paddingTop: AVATAR_SIZE + CIRCLE_GAP,
    },
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      width: CIRCLE_SIZE,
      height: CIRCLE_SIZE,
      borderRadius: radii.pill,
      borderWidth: 2,
      borderColor: colors.primaryMuted,
      backgroundColor: colors.surface,
    },
    collapsed: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
