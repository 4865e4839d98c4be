const NO_BREAK_SPACE = '\u00A0';

export function preventLineBreaks(text) {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the parts of a detail line with middle dots, and skips the empty ones. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(`${NO_BREAK_SPACE}· `);
}
