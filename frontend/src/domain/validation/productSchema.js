import { z } from 'zod';

import { MAX_DAY_COUNT } from '../../constants/limits';
import { buildDecimalField, buildIntegerField, makeOptional, nameField } from './fields';
import { buildFirstLotSchema } from './lotSchema';
import { photoField } from './photoField';

export function buildProductSchema({ localeTag }) {
  return z.object({
    name: nameField,
    sku: makeOptional(nameField),
    price: buildDecimalField(localeTag),
    cost: buildDecimalField(localeTag),
    points: buildDecimalField(localeTag),
    daysPerUnit: buildIntegerField(localeTag, { min: 0, max: MAX_DAY_COUNT }),
  });
}

/** The fields of a product, its photo, and `firstLot`: the stock that a new product starts with, or null. */
export function buildProductFormSchema({ localeTag, today }) {
  return buildProductSchema({ localeTag }).extend({
    photoId: photoField,
    firstLot: buildFirstLotSchema({ localeTag, today }),
  });
}
