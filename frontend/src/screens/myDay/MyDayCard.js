import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Divider, Icon, ListRow } from '../../components';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import ContactAvatar from '../shared/ContactAvatar';
import { REASON_STYLES } from '../shared/reasonStyles';
import CardActions from './CardActions';
import { formatDueDetail } from './dueDetail';

/** @param {import('../../domain/myDay').MyDayCard} props.card */
function MyDayCard({ card, guardTap }) {
  const { t } = useTranslation('myDay');
  const formatters = useFormatters();
  const navigation = useNavigation();
  const { contact, reason, appointment, alsoRunningOut } = card;
  const { icon, tone } = REASON_STYLES[reason];
  const otherProductNames = alsoRunningOut.map((supply) => supply.product.name).join(', ');
  // A restock's detail ends in its date, so only an appointment's is truncated.
  const maxDetailLineCount = appointment ? 2 : undefined;

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<ContactAvatar contact={contact} />}
        title={contact.name}
        chevron="forward"
        onPress={() => navigation.navigate('ContactDetail', { id: contact.id })}
      >
        <View style={styles.reason}>
          <Icon name={icon} size={14} color={tone} />
          <AppText variant="labelStrong" color={tone} style={styles.reasonText}>
            {t(`reasons.${reason}`)}
          </AppText>
        </View>
        <AppText variant="label" color="textSecondary" numberOfLines={maxDetailLineCount}>
          {formatDueDetail(card, t, formatters)}
        </AppText>
        {otherProductNames !== '' && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {t('alsoRunningOut', { productNames: otherProductNames })}
          </AppText>
        )}
      </ListRow>
      <Divider />
      <CardActions card={card} guardTap={guardTap} />
    </Card>
  );
}

export default memo(MyDayCard);

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  reasonText: { flexShrink: 1 },
});
