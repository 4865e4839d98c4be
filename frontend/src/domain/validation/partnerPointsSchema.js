import { z } from 'zod';

import { buildDecimalField, makeOptional, nameField } from './fields';

/** Blank text yields null, which clears the month's points. */
export function buildPartnerPointsField(localeTag) {
  return makeOptional(buildDecimalField(localeTag));
}

export function buildPartnerPointsSchema(localeTag) {
  return z.object({ rank: makeOptional(nameField), monthlyPoints: buildPartnerPointsField(localeTag) });
}
