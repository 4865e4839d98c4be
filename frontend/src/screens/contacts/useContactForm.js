import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildContactEdits } from '../../domain/contactEdits';
import { findPartnerPoints } from '../../domain/partnerPoints';
import { getRecord } from '../../domain/records';
import { buildContactFormSchema, DEFAULT_FOLLOW_UP_DAYS } from '../../domain/validation/contactSchema';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { getMonth } from '../../utils/dates';
import { formatPhone } from '../../utils/phone';

/** Returns the result of useRecordForm, with `pointsMonth`, the month that `monthlyPoints` belongs to. */
export function useContactForm({ id, newId, draft = {} }) {
  const { t } = useTranslation('contacts');
  const { formatInput, localeTag } = useFormatters();
  const { generateId } = useServices();
  const navigation = useNavigation();
  const records = useRecords();
  const today = useToday();
  const [original] = useState(() => getRecord(records, 'contact', id));
  const [initialPoints] = useState(() => {
    const month = getMonth(today);
    return { id: generateId(), month, points: findPartnerPoints(records, id, month) };
  });

  function getDefaultValues(contact = draft) {
    return {
      photoId: contact.photoId ?? null,
      name: contact.name ?? '',
      type: contact.type ?? 'client',
      phone: formatPhone(contact.phone ?? ''),
      notes: contact.notes ?? '',
      sponsorId: contact.sponsorId ?? null,
      rank: contact.rank ?? '',
      monthlyPoints: formatInput(initialPoints.points),
      followUpDays: formatInput(contact.followUpDays ?? DEFAULT_FOLLOW_UP_DAYS),
    };
  }

  function getFeedback(submission) {
    const viewAction = {
      label: t('form.view'),
      onPress: () => navigation.push('ContactDetail', { id: submission.id }),
    };
    // A caller that passes `newId` shows the created contact itself.
    return { message: t('form.saved'), actions: id || newId ? [] : [viewAction] };
  }

  const form = useRecordForm({
    entity: 'contact',
    schema: buildContactFormSchema(records, { localeTag, original }),
    getDefaultValues,
    buildEdits: (submission) => buildContactEdits(records, submission, initialPoints),
    getFeedback,
  });
  return { ...form, pointsMonth: initialPoints.month };
}
