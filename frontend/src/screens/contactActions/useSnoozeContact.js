import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { buildSnoozeEdits, SNOOZE_DURATIONS } from '../../domain/snooze';
import { useFormatters } from '../../hooks/useFormatters';
import { useSaveWithFeedback } from '../../hooks/useSaveWithFeedback';
import { useToday } from '../../hooks/useToday';

const [SHORTEST_DURATION, ...LONGER_DURATIONS] = SNOOZE_DURATIONS;

/** Returns `snoozeContact(contact, duration)`. After the shortest snooze, the snackbar offers the longer ones. */
export function useSnoozeContact() {
  const { t } = useTranslation('myDay');
  const { formatLongDate } = useFormatters();
  const saveWithFeedback = useSaveWithFeedback();
  const today = useToday();

  return useCallback(
    function snoozeContact(contact, duration) {
      const { snoozedUntil, edits, undoEdits } = buildSnoozeEdits(contact, duration, today);
      const offeredDurations = duration === SHORTEST_DURATION ? LONGER_DURATIONS : [];
      return saveWithFeedback(edits, {
        message: t('contacts:snooze.hiddenUntil', { date: formatLongDate(snoozedUntil) }),
        actions: offeredDurations.map((offeredDuration) => ({
          label: t(`snoozeDuration.${offeredDuration}`),
          onPress: () => snoozeContact(contact, offeredDuration),
        })),
        undoEdits,
      });
    },
    [formatLongDate, saveWithFeedback, t, today],
  );
}
