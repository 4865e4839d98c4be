import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Icon, ListRow, PressableOpacity } from '../../components';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import ContactAvatar from '../shared/ContactAvatar';
import DaysSinceContact from '../shared/DaysSinceContact';
import { usePointsText } from '../shared/usePointsText';

/** An entry of `listTopPartners`. The row opens the contact, and its points open the form for `month`. */
export default function PartnerRow({ member, month }) {
  const { t } = useTranslation('dashboard');
  const { formatNumber } = useFormatters();
  const describePoints = usePointsText();
  const navigation = useNavigation();
  const { contact, points } = member;

  return (
    <ListRow
      leading={<ContactAvatar contact={contact} />}
      title={contact.name}
      subtitle={
        <>
          {contact.rank ? `${contact.rank} · ` : null}
          <DaysSinceContact member={member} />
        </>
      }
      action={
        <PressableOpacity
          aria-label={t('partners.edit', { name: contact.name, pointsText: describePoints(points) })}
          onPress={() => navigation.navigate('PartnerPointsForm', { contactId: contact.id, month })}
          style={styles.points}
        >
          <AppText variant="cardTitle" numberOfLines={1} adjustsFontSizeToFit style={styles.pointsText}>
            {formatNumber(points)}
          </AppText>
          <Icon name="create-outline" size={17} color="primaryText" />
        </PressableOpacity>
      }
      onPress={() => navigation.navigate('ContactDetail', { id: contact.id })}
    />
  );
}

const styles = StyleSheet.create({
  points: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingStart: spacing.xs,
    paddingEnd: spacing.sm,
  },
  // Fits nine digits, and leaves room for the name at large text sizes.
  pointsText: { maxWidth: 104 },
});
