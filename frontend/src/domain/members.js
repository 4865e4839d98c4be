import { weakMapMemoize } from 'reselect';

import { compareValues } from '../utils/collections';
import { listRecords } from './records';

const groupMembers = weakMapMemoize((members) => {
  const sortedMembers = [...members].sort((left, right) => compareValues(left.email, right.email));
  const owners = sortedMembers.filter(({ role }) => role === 'owner');
  const coOwners = sortedMembers.filter(({ role, status }) => role === 'coowner' && status === 'active');
  return {
    owner: owners[0],
    activeMembers: [...owners, ...coOwners],
    invitedMembers: sortedMembers.filter(({ status }) => status === 'invited'),
  };
});

/** Returns `{owner, activeMembers, invitedMembers}`. `owner` is undefined until the first sync pulls it. */
export function getMembers(records) {
  return groupMembers(listRecords(records, 'member'));
}
