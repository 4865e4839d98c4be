import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { buildEndSnoozeEdits, isSnoozed } from '../../domain/snooze';
import { useFormatters } from '../../hooks/useFormatters';
import { useSaveWithFeedback } from '../../hooks/useSaveWithFeedback';
import { useToday } from '../../hooks/useToday';

/** Shows an active snooze, and ends it when pressed. */
export default function SnoozeBanner({ contact }) {
  const { t } = useTranslation('contacts');
  const { formatShortDate } = useFormatters();
  const today = useToday();
  const saveWithFeedback = useSaveWithFeedback();

  if (!isSnoozed(contact, today)) {
    return null;
  }
  return (
    <Banner
      tone="blue"
      icon="alarm-outline"
      text={t('snooze.active', { date: formatShortDate(contact.snoozedUntil) })}
      actionLabel={t('snooze.end')}
      onPress={() => saveWithFeedback(buildEndSnoozeEdits(contact, today), { message: t('snooze.ended') })}
    />
  );
}
