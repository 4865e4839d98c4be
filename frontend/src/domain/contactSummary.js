import { getMonth } from '../utils/dates';
import { getBalance } from './balances';
import { countDaysSinceContact, getLastContactAt } from './lastContact';
import { findPartnerPoints } from './partnerPoints';
import { listRecordsBy } from './records';
import { findLatestSale } from './sales';
import { getSalesTotals } from './saleTotals';

/**
 * @typedef {object} ContactSummary
 * @property {string | null} lastContactAt
 * @property {number | null} daysSinceContact Null when the person was never contacted.
 * @property {string | null} lastSaleDate
 * @property {string} boughtAmount The total of all sales.
 * @property {string} owedAmount
 * @property {string} creditAmount
 * @property {string | null} monthlyPoints The current month's partner points, or null when none are recorded.
 */

/**
 * Returns the figures of a Contacts row and of Contact detail. It reads only this contact's records, so a list
 * calls it for each visible row.
 *
 * @returns {ContactSummary}
 */
export function getContactSummary(records, contactId, today) {
  const lastContactAt = getLastContactAt(records, contactId);
  const { owedAmount, creditAmount } = getBalance(records, contactId);
  return {
    lastContactAt,
    daysSinceContact: countDaysSinceContact(lastContactAt, today),
    lastSaleDate: findLatestSale(records, contactId)?.date ?? null,
    boughtAmount: getSalesTotals(listRecordsBy(records, 'sale', 'contactId', contactId)).amount,
    owedAmount,
    creditAmount,
    monthlyPoints: findPartnerPoints(records, contactId, getMonth(today)),
  };
}

/** Returns a partner's rank, or null. A former partner's record keeps its `rank`, which no longer applies. */
export function getCurrentRank(contact) {
  return contact.type === 'partner' && contact.rank ? contact.rank : null;
}
