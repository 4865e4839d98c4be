import { groupBy } from '../../utils/collections';
import { listRecords, updateRecords } from '../records';
import { findSponsorError } from '../sponsorTree';
import { buildNameKey } from './nameKey';

function replaceContacts(records, contacts) {
  return updateRecords(
    records,
    contacts.map((record) => ({ entity: 'contact', id: record.id, record })),
  );
}

/**
 * Finds each draft's sponsor by the file's own ids, or else by a name that exactly one other partner has.
 * A link that the contact form would refuse is left out.
 *
 * @param {{contact: object, values: object}[]} drafts Contacts as they will be saved, with their row values.
 * @returns {Map<string, string>} Sponsor ids by contact id.
 */
export function findSponsorIds(records, drafts) {
  const draftRecords = replaceContacts(
    records,
    drafts.map(({ contact }) => contact),
  );
  const partners = listRecords(draftRecords, 'contact').filter(({ type }) => type === 'partner');
  const partnersByName = groupBy(partners, ({ name }) => buildNameKey(name));
  const idsByExternalId = new Map(drafts.map(({ contact, values }) => [values.externalId, contact.id]));

  function findSponsorId({ contact, values: { sponsorExternalId, sponsorName } }) {
    if (sponsorExternalId && idsByExternalId.has(sponsorExternalId)) {
      return idsByExternalId.get(sponsorExternalId);
    }
    const namedPartners = partnersByName.get(buildNameKey(sponsorName ?? '')) ?? [];
    const candidates = namedPartners.filter(({ id }) => id !== contact.id);
    return candidates.length === 1 ? candidates[0].id : null;
  }

  const linkedContacts = drafts
    .map((draft) => ({ ...draft.contact, sponsorId: findSponsorId(draft) }))
    .filter(({ sponsorId }) => sponsorId);
  const linkedRecords = replaceContacts(draftRecords, linkedContacts);
  const validContacts = linkedContacts.filter(
    ({ id, sponsorId }) => !findSponsorError(linkedRecords, id, sponsorId),
  );
  return new Map(validContacts.map(({ id, sponsorId }) => [id, sponsorId]));
}
