import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, PressableOpacity } from '../../components';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import ContactAvatar from '../shared/ContactAvatar';
import DaysSinceContact from '../shared/DaysSinceContact';
import { usePointsText } from '../shared/usePointsText';
import PointsChange from './PointsChange';
import SupportReasons from './SupportReasons';
import { AVATAR_GAP, AVATAR_SIZE, getAvatarOffset, ROW_PADDING } from './treeLayout';

/** The figures of a TeamMember in `month`. It names the sponsor when `indentLevel` does not show the depth. */
function MemberRow({ member, month, indentLevel, isCollapsed, shouldShowReasons }) {
  const { t } = useTranslation('team');
  const { formatNumber } = useFormatters();
  const describePoints = usePointsText();
  const navigation = useNavigation();
  const { contact, depth, descendantCount } = member;
  const isSponsor = descendantCount > 0;

  return (
    <PressableOpacity
      onPress={() => navigation.navigate('ContactDetail', { id: contact.id })}
      style={[styles.row, { paddingStart: getAvatarOffset(indentLevel) }]}
    >
      <ContactAvatar contact={contact} size={AVATAR_SIZE} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <AppText variant="cardTitle" numberOfLines={2} style={styles.name}>
            {contact.name}
          </AppText>
          <AppText aria-label={describePoints(member.points)} variant="cardTitle" style={styles.figure}>
            {formatNumber(member.points)}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {contact.rank || t('noRank')}
          </AppText>
          <PointsChange member={member} month={month} style={styles.figure} />
        </View>
        <View style={styles.line}>
          <DaysSinceContact member={member} />
          <AppText
            variant={isSponsor ? 'captionStrong' : 'caption'}
            color={isSponsor ? 'teal' : 'textSecondary'}
            style={styles.figure}
          >
            {t('member.groupPoints', { points: formatNumber(member.groupPoints) })}
          </AppText>
        </View>
        {depth > indentLevel && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {t('member.position', { level: depth + 1, sponsorName: member.sponsor.name })}
          </AppText>
        )}
        {isCollapsed && (
          <Badge label={t('tree.hiddenCount', { count: descendantCount })} style={styles.badge} />
        )}
        {shouldShowReasons && <SupportReasons reasons={member.supportReasons} />}
      </View>
    </PressableOpacity>
  );
}

export default memo(MemberRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: AVATAR_GAP, paddingVertical: ROW_PADDING, paddingEnd: spacing.lg },
  texts: { flex: 1, gap: 2 },
  // A figure that does not fit beside its text wraps under it.
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 2 },
  name: { flexGrow: 1, flexBasis: '50%' },
  figure: { marginStart: 'auto' },
  badge: { marginTop: spacing.xs },
});
