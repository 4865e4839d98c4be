import { z } from 'zod';
import { MAX_DAY_COUNT } from '../../constants/limits';
import {
  buildIntegerField,
  buildPhoneField,
  freeTextField,
  makeOptional,
  nameField,
  selectionField,
} from './fields';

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
