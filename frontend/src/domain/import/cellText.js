/** A `cell` is a string, a number (a workbook's numeric cell), or nullish when it is empty. */

const INVISIBLE_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\u200b\ufeff]/g;
// CSV exporters write ="0105" or '+34 to stop a spreadsheet from interpreting a value.
const TEXT_FORMULA = /^="(.*)"$/;
const TEXT_MARKER = /^'(?=[=+\-@\d])/;
// The errors of Excel and Google Sheets in English and Spanish, and the #### of a value too wide for its column.
const FORMULA_ERROR =
  /^#(N\/[AD]|#{2,}|[¡¿]?(CALC|DESBORDAMIENTO|DIV\/0|ERROR|NAME|NOMBRE|NULL|NULO|NUM|REF|SPILL|VALOR|VALUE)[!?])$/;

export function getCellText(cell) {
  return String(cell ?? '')
    .replace(INVISIBLE_CHARACTERS, '')
    .trim()
    .replace(TEXT_FORMULA, '$1')
    .replace(TEXT_MARKER, '');
}

export function isBlankCell(cell) {
  return getCellText(cell) === '';
}

export function isErrorCell(cell) {
  return FORMULA_ERROR.test(getCellText(cell));
}
