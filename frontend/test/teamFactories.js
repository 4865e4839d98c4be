import { buildContact } from './factories';

/** Builds a partner who joined long before the default date, so that last month's points are expected. */
export function buildPartner(overrides) {
  return buildContact({ type: 'partner', createdAt: '2026-06-01T09:00:00.000Z', ...overrides });
}

/** Builds chains of `levelCount` partners, each sponsored by the previous one, named from 'Partner 0001' on. */
export function buildDeepTeam({ partnerCount, levelCount }) {
  const partners = [];
  for (let index = 0; index < partnerCount; index += 1) {
    const sponsorId = index % levelCount === 0 ? null : partners[index - 1].id;
    partners.push(buildPartner({ name: `Partner ${String(index + 1).padStart(4, '0')}`, sponsorId }));
  }
  return partners;
}
