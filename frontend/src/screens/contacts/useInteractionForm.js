import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildInteractionSchema } from '../../domain/validation/interactionSchema';
import { useRecord } from '../../hooks/useRecord';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { toIsoString, toLocalDate, toLocalTime } from '../../utils/dates';

/** Returns the result of useRecordForm. A new interaction starts as a call at the current time. */
export function useInteractionForm({ id, draft = {} } = {}) {
  const { t } = useTranslation('contacts');
  const { clock } = useServices();
  const today = useToday();
  const savedAt = useRecord('interaction', id)?.at;
  const [initialAt] = useState(() => savedAt ?? toIsoString(clock.getTime()));

  return useRecordForm({
    entity: 'interaction',
    schema: buildInteractionSchema({ today, initialAt }),
    getDefaultValues: (interaction = draft) => ({
      contactId: interaction.contactId ?? null,
      kind: interaction.kind ?? 'call',
      text: interaction.text ?? '',
      date: toLocalDate(initialAt),
      time: toLocalTime(initialAt),
    }),
    getFeedback: () => ({ message: t('interaction.saved') }),
  });
}
