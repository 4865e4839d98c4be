import { groupBy } from '../../utils/collections';
import { buildSaveEdits, pickChangedFields } from '../edits';
import { getRecord } from '../records';
import { flattenSponsorTree } from '../sponsorTree';
import { DEFAULT_FOLLOW_UP_DAYS } from '../validation/contactSchema';
import { buildPerson, matchContacts } from './contactMatching';
import { findSponsorIds } from './sponsorLinks';

const omitNullFields = (fields) => pickChangedFields({}, fields);

function buildDraft(id, rows, { records, contactType, getOverrides }) {
  const original = getRecord(records, 'contact', id);
  // Each field takes its value from the first row that has one.
  const values = rows.reduceRight((merged, row) => Object.assign(merged, omitNullFields(row.values)), {});
  const { name, phone, notes, rank, type = contactType, followUpDays = DEFAULT_FOLLOW_UP_DAYS } = values;

  function buildContact(sponsorId) {
    const fields = { id, name, phone, notes, rank, type, followUpDays, sponsorId };
    return omitNullFields({
      ...fields,
      ...omitNullFields(original ?? {}),
      ...omitNullFields(getOverrides(fields, values)),
    });
  }
  return { rows, values, original, buildContact, contact: buildContact(null) };
}

function listOutcomes({ rows, values, original, contact }, isChanged) {
  const [firstRow, ...repeatedRows] = rows;
  const match = { contactId: contact.id, matchName: contact.name };
  const isSponsorMissing = Boolean(values.sponsorName ?? values.sponsorExternalId) && !contact.sponsorId;
  const changedStatus = original ? 'updated' : 'new';
  return [
    { ...firstRow, ...match, status: isChanged ? changedStatus : 'duplicate', isSponsorMissing },
    ...repeatedRows.map((row) => ({ ...row, ...match, status: 'duplicate' })),
  ];
}

/**
 * Adds the people of `rows` as contacts. A stored contact keeps its values and gains the ones that it lacks.
 *
 * @param {object} options See planImport. `getOverrides(fields, values)` returns the fields that replace
 *   stored values; by default none does.
 */
export function planContacts(rows, { getOverrides = () => ({}), ...options }) {
  const people = new Map(rows.map((row) => [row, buildPerson(row.values)]));
  const { contactIdsByKey, questions } = matchContacts([...people.values()], options);
  const rowsByContactId = groupBy(rows, (row) => contactIdsByKey.get(people.get(row).key));
  const drafts = [...rowsByContactId].map(([id, contactRows]) =>
    buildDraft(id, contactRows, { ...options, getOverrides }),
  );
  const draftsById = new Map(drafts.map((draft) => [draft.contact.id, draft]));
  const sponsorIds = findSponsorIds(options.records, drafts);
  const contacts = drafts.map(({ contact, buildContact }) => buildContact(sponsorIds.get(contact.id)));

  // The server needs a sponsor before the contacts that refer to it.
  const contactPlans = flattenSponsorTree(contacts).map(({ contact }) => {
    const draft = draftsById.get(contact.id);
    const edits = buildSaveEdits('contact', { id: contact.id, original: draft.original, fields: contact });
    return { edits, outcomes: listOutcomes({ ...draft, contact }, edits.length > 0) };
  });
  return {
    outcomes: contactPlans.flatMap(({ outcomes }) => outcomes),
    edits: contactPlans.flatMap(({ edits }) => edits),
    questions,
  };
}
