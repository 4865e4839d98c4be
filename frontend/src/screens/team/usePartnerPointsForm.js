import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildContactEdits } from '../../domain/contactEdits';
import { findPartnerPoints } from '../../domain/partnerPoints';
import { getRecord } from '../../domain/records';
import { buildPartnerPointsSchema } from '../../domain/validation/partnerPointsSchema';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { useSaveWithFeedback } from '../../hooks/useSaveWithFeedback';
import { useScreenForm } from '../../hooks/useScreenForm';
import { useServices } from '../../hooks/useServices';
import { useMonthParam } from '../shared/useMonthParam';

/**
 * The form of a partner's rank and of their points in the route's month.
 * @returns The result of useScreenForm, with the current `contact`, `isDeleted` and `pointsMonth`.
 */
export function usePartnerPointsForm(contactId) {
  const { t } = useTranslation('team');
  const { formatInput, localeTag } = useFormatters();
  const { generateId } = useServices();
  const saveWithFeedback = useSaveWithFeedback();
  const records = useRecords();
  const [month] = useMonthParam();
  const contact = getRecord(records, 'contact', contactId);
  const [original] = useState(contact);
  const [initialPoints] = useState(() => ({
    id: generateId(),
    month,
    points: findPartnerPoints(records, contactId, month),
  }));

  function saveFields(fields) {
    const edits = buildContactEdits(records, { id: contactId, original, fields }, initialPoints);
    return saveWithFeedback(edits, { message: t('partnerForm.saved') });
  }

  const form = useScreenForm({
    schema: buildPartnerPointsSchema(localeTag),
    defaultValues: { rank: original?.rank ?? '', monthlyPoints: formatInput(initialPoints.points) },
    onSubmit: saveFields,
  });
  return { ...form, contact, isDeleted: !contact, pointsMonth: initialPoints.month };
}
