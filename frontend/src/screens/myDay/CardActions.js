import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { toLocalTime } from '../../utils/dates';
import { useContactActions } from '../shared/useContactActions';
import CardAction from './CardAction';

/** @param {Function} props.guardTap The result of useTapGuard. */
export default function CardActions({ card: { contact, reason, appointment, supply }, guardTap }) {
  const { t } = useTranslation('myDay');
  const { callContact, messageContact, markContacted, snoozeContact } = useContactActions();

  function openMessageDraft() {
    const time = appointment && toLocalTime(appointment.startsAt);
    return messageContact(contact, { reason, productName: supply?.product.name, time });
  }

  return (
    <View style={styles.actions}>
      <CardAction
        contact={contact}
        icon="call-outline"
        label={t('contacts:actions.call')}
        onPress={() => guardTap(() => callContact(contact))}
      />
      <CardAction
        contact={contact}
        icon="chatbubble-outline"
        label={t('contacts:actions.message')}
        onPress={() => guardTap(openMessageDraft)}
      />
      <CardAction
        contact={contact}
        icon="alarm-outline"
        label={t('snooze')}
        onPress={() => guardTap(() => snoozeContact(contact, 'oneDay'))}
      />
      <CardAction
        contact={contact}
        isPrimary
        icon="checkmark-circle"
        label={t('markContacted')}
        onPress={() => guardTap(() => markContacted(contact))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', paddingHorizontal: spacing.sm },
});
