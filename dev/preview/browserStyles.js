// As on a phone, inputs and backdrops have no focus ring, a multiline input grows with its text, and a covered
// screen keeps its layout. Without a layout, FlashList measures every row as 0 and can then render none.
const BROWSER_STYLES = `
  input, textarea, [tabindex='-1'] { outline: none; }
  textarea { field-sizing: content; }
  div[style*='display: none'] { display: flex !important; }
  div[style*='display: none'], div[style*='display: none'] * { visibility: hidden !important; }
`;

export function addBrowserStyles() {
  document.head.insertAdjacentHTML('beforeend', `<style>${BROWSER_STYLES}</style>`);
}
