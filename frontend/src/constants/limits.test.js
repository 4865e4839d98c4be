import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'yaml';

import * as limits from './limits';

const OPENAPI_PATH = join(__dirname, '../../../backend/openapi.yaml');
const { schemas } = parse(readFileSync(OPENAPI_PATH, 'utf8')).components;

test.each([
  ['Name.maxLength', limits.MAX_NAME_LENGTH],
  ['Contact.properties.rank.maxLength', limits.MAX_NAME_LENGTH],
  ['Product.properties.sku.maxLength', limits.MAX_NAME_LENGTH],
  ['Text.maxLength', limits.MAX_TEXT_LENGTH],
  ['Contact.properties.notes.maxLength', limits.MAX_TEXT_LENGTH],
  ['Interaction.properties.text.maxLength', limits.MAX_TEXT_LENGTH],
  ['AssistantRequest.properties.text.maxLength', limits.MAX_ASSISTANT_TEXT_LENGTH],
  ['Decimal.pattern', `^\\d{1,${limits.MAX_INTEGER_DIGITS}}(\\.\\d{1,${limits.MAX_FRACTION_DIGITS}})?$`],
  ['Quantity.maximum', limits.MAX_QUANTITY],
  ['StockAdjustment.properties.qty.maximum', limits.MAX_QUANTITY],
  ['Contact.properties.followUpDays.maximum', limits.MAX_DAY_COUNT],
  ['Product.properties.daysPerUnit.maximum', limits.MAX_DAY_COUNT],
  ['Business.properties.restockLeadDays.maximum', limits.MAX_RESTOCK_LEAD_DAYS],
  ['PointsGoal.maximum', limits.MAX_POINTS_GOAL],
  ['Sale.properties.lines.maxItems', limits.MAX_SALE_LINE_COUNT],
  ['Date.description', `In the years ${limits.MIN_DATE.slice(0, 4)} to ${limits.MAX_DATE.slice(0, 4)}.`],
])('%s in openapi.yaml equals the app’s limit', (propertyPath, expected) => {
  expect(schemas).toHaveProperty(propertyPath, expected);
});
