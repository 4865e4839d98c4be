const ACCESS_KEY = 'standIn.addressBookAccess';
const RESULT_KEY = 'standIn.addressBookResult';
const LIMITED_ENTRY_COUNT = 3;

const ENTRIES = [
  ['Adriana Salcedo', '(202) 555-0161'],
  ['Ana Robles'],
  ['Beatriz Montaño', '(202) 555-0162', '(202) 555-0163'],
  ['Brian Okafor', '202-555-0164'],
  ['Camila Ibáñez', '+52 1 55 5550 0165'],
  ['Dentist', '555-0166'],
  ['Elena Petrova', '+1 202 555 0167'],
  ['Fernando Núñez', '+34 612 55 50 68'],
  ['Hannah Lindqvist', '(202) 555-0169'],
  ['María de los Ángeles Fernández de Córdoba y Villanueva', '(202) 555-0170'],
  ['Noah Whitaker', '(202) 555-0171'],
  ['Tía Lupe', '+52 55 5550 0172'],
].map(([name, ...phones], index) => ({ id: String(index), name, phones }));

const getAccess = () => localStorage.getItem(ACCESS_KEY) ?? 'requestable';

async function grantAccess() {
  localStorage.setItem(ACCESS_KEY, 'granted');
  return getAccess();
}

const ENTRY_LOADERS_BY_RESULT = {
  entries: async () => (getAccess() === 'limited' ? ENTRIES.slice(0, LIMITED_ENTRY_COUNT) : ENTRIES),
  empty: async () => [],
  loading: () => new Promise(() => {}),
  failed: () => Promise.reject(new Error(`${RESULT_KEY} is 'failed'`)),
};

/**
 * An invented address book. For its other states, set ACCESS_KEY in localStorage to 'limited' or 'blocked', or
 * RESULT_KEY to 'empty', 'loading' or 'failed'.
 */
export const addressBook = {
  getAccess: async () => getAccess(),
  requestAccess: grantAccess,
  extendLimitedAccess: grantAccess,
  listEntries: () => ENTRY_LOADERS_BY_RESULT[localStorage.getItem(RESULT_KEY) ?? 'entries'](),
};
