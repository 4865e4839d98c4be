import { z } from 'zod';

import { MAX_DAY_COUNT } from '../../constants/limits';
import { formatPhone, normalizePhone } from '../../utils/phone';
import { getBusiness } from '../records';
import { findSponsorError } from '../sponsorTree';
import {
  buildDecimalField,
  buildIntegerField,
  buildPhoneField,
  freeTextField,
  makeOptional,
  nameField,
  selectionField,
} from './fields';
import { photoField } from './photoField';

export const CONTACT_TYPES = ['client', 'prospect', 'partner'];
export const DEFAULT_FOLLOW_UP_DAYS = 30;

export function buildContactSchema({ localeTag, countryCode }) {
  return z.object({
    name: nameField,
    type: z.enum(CONTACT_TYPES, 'selectionRequired'),
    phone: makeOptional(buildPhoneField(countryCode)),
    notes: makeOptional(freeTextField),
    sponsorId: makeOptional(selectionField),
    rank: makeOptional(nameField),
    followUpDays: buildIntegerField(localeTag, { min: 1, max: MAX_DAY_COUNT }),
  });
}

/** Unchanged text yields `storedPhone`, even when that is not a valid number. */
function buildEditedPhoneField(countryCode, storedPhone) {
  const storedText = storedPhone && formatPhone(storedPhone).trim();
  return z
    .string()
    .transform((text) => (text === storedText ? storedPhone : normalizePhone(text, countryCode)))
    .pipe(z.string('invalidPhone'));
}

/** An unchanged sponsor is accepted, even when it has since been deleted or has changed type. */
function buildSponsorField(records, original) {
  return selectionField.superRefine((sponsorId, context) => {
    const sponsorError = findSponsorError(records, original?.id, sponsorId);
    if (sponsorError && sponsorId !== original?.sponsorId) {
      context.addIssue(`contacts:sponsorError.${sponsorError}`);
    }
  });
}

/**
 * The schema of the contact form. Only a partner's output has `rank` and `monthlyPoints`.
 *
 * @param {object} [options.original] The edited contact, as the form first showed it.
 */
export function buildContactFormSchema(records, { localeTag, original }) {
  const { countryCode } = getBusiness(records);
  const schema = buildContactSchema({ localeTag, countryCode }).extend({
    phone: makeOptional(buildEditedPhoneField(countryCode, original?.phone)),
    sponsorId: makeOptional(buildSponsorField(records, original)),
    photoId: photoField,
  });
  return z.discriminatedUnion('type', [
    schema.extend({ type: z.literal('partner'), monthlyPoints: makeOptional(buildDecimalField(localeTag)) }),
    schema.extend({ type: schema.shape.type.exclude(['partner']) }).omit({ rank: true }),
  ]);
}
