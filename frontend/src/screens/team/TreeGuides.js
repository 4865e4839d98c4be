import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AVATAR_SIZE, getAvatarCenterOffset, getAvatarOffset, ROW_PADDING } from './treeLayout';

const LINE_WIDTH = 2;

const getLineOffset = (level) => getAvatarCenterOffset(level) - LINE_WIDTH / 2;

/** The lines that connect the avatar of the TeamRow `row` to its sponsor and to the rows after it. */
export default function TreeGuides({ row: { indentLevel, guideLevels } }) {
  const styles = useThemedStyles(createStyles);
  const connectorOffset = getLineOffset(indentLevel - 1);
  const connectorWidth = getAvatarOffset(indentLevel) - connectorOffset;

  return (
    <>
      {guideLevels.map((level) => (
        <View
          key={level}
          style={[styles.guide, level === indentLevel && styles.underAvatar, { start: getLineOffset(level) }]}
        />
      ))}
      {indentLevel > 0 && (
        <View style={[styles.connector, { start: connectorOffset, width: connectorWidth }]} />
      )}
    </>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    guide: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: LINE_WIDTH,
      backgroundColor: colors.primaryMuted,
    },
    underAvatar: { top: ROW_PADDING + AVATAR_SIZE },
    connector: {
      position: 'absolute',
      top: 0,
      height: ROW_PADDING + (AVATAR_SIZE + LINE_WIDTH) / 2,
      borderStartWidth: LINE_WIDTH,
      borderBottomWidth: LINE_WIDTH,
      borderBottomStartRadius: spacing.sm,
      borderColor: colors.primaryMuted,
    },
  });
