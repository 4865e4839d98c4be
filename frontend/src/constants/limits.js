/** Input limits. They equal the record schemas in backend/openapi.yaml. Lengths count code points. */
export const MAX_NAME_LENGTH = 80;
export const MAX_TEXT_LENGTH = 5000;
export const MAX_ASSISTANT_TEXT_LENGTH = 1000;
export const MAX_INTEGER_DIGITS = 12;
export const MAX_FRACTION_DIGITS = 4;
export const MAX_QUANTITY = 999_999;
export const MAX_DAY_COUNT = 3650;
export const MAX_RESTOCK_LEAD_DAYS = 365;
export const MAX_POINTS_GOAL = 999_999_999;
export const MAX_SALE_LINE_COUNT = 100;
export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '2999-12-31';
