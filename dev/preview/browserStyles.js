// As on a phone, inputs and backdrops have no focus ring, and a multiline input grows with its text.
const BROWSER_STYLES = `
  input, textarea, [tabindex='-1'] { outline: none; }
  textarea { field-sizing: content; }
`;

export function addBrowserStyles() {
  document.head.insertAdjacentHTML('beforeend', `<style>${BROWSER_STYLES}</style>`);
}
