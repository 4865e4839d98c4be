import { z } from 'zod';

import { MAX_POINTS_GOAL, MAX_RESTOCK_LEAD_DAYS } from '../../constants/limits';
import { normalizeSearchText } from '../../utils/searchText';
import { buildIntegerField, makeOptional, nameField, selectionField } from './fields';

const NON_ALPHANUMERIC_PATTERN = /[^\p{L}\p{N}]/gu;

export function buildNewBusinessSchema(localeTag) {
  return z.object({
    name: nameField,
    currency: selectionField,
    pointsGoal: buildIntegerField(localeTag, { min: 0, max: MAX_POINTS_GOAL }),
  });
}

export function buildBusinessDetailsSchema(localeTag) {
  return buildNewBusinessSchema(localeTag).extend({
    countryCode: makeOptional(selectionField),
    assistantName: nameField,
  });
}

export function buildLeadDaysSchema(localeTag) {
  return z.object({ restockLeadDays: buildIntegerField(localeTag, { min: 0, max: MAX_RESTOCK_LEAD_DAYS }) });
}

const normalizeName = (name) => normalizeSearchText(name).replace(NON_ALPHANUMERIC_PATTERN, '');

/** Compares only letters and digits, because keyboards differ in their apostrophes and emoji. */
export function buildNameConfirmationSchema(businessName) {
  const isBusinessName = (name) => normalizeName(name) === normalizeName(businessName);
  return z.object({ name: nameField.refine(isBusinessName, 'settings:deleteBusiness.nameMismatch') });
}
