import { ApiError } from '../../../src/services/api/ApiError';
import { buildBusiness, generateTestId } from '../../factories';
import { createBusinessData } from './businessData';

export function normalizeEmail(email) {
  if (!/^\S+@\S+\.\S+$/.test(email.trim())) {
    throw new ApiError({ code: 'invalid_email', field: 'email' });
  }
  return email.trim().toLowerCase();
}

/** The fake server's users, tokens, businesses and members. */
export function createAccounts({ getServerTime }) {
  const usersByEmail = new Map();
  const usersByToken = new Map();
  const dataByBusinessId = new Map();

  function writeMember(data, op, payload, user) {
    data.mergeChange({ entity: 'member', op, payload, editedAt: getServerTime() }, user);
  }

  /** Returns `{businessId, data, member}`, or undefined. */
  function findMembership(user, status = 'active') {
    return [...dataByBusinessId]
      .flatMap(([businessId, data]) =>
        data.listRecords('member').map((member) => ({ businessId, data, member })),
      )
      .findLast(({ member }) => member.email === user.email && member.status === status);
  }

  /** Returns `{user, business, role}`, after accepting an invitation if the user has no business. */
  function loadAccount(user) {
    const membership = findMembership(user) ?? findMembership(user, 'invited');
    if (!membership) {
      return { user, business: null, role: null };
    }
    const { data, member } = membership;
    if (member.status === 'invited') {
      writeMember(data, 'update', { id: member.id, userId: user.id, status: 'active' }, user);
    }
    return { user, business: data.listRecords('business')[0], role: member.role };
  }

  function revokeTokens(email) {
    for (const [token, user] of usersByToken) {
      if (user.email === email) {
        usersByToken.delete(token);
      }
    }
  }

  function authenticateToken(token) {
    if (!usersByToken.has(token)) {
      throw new ApiError({ code: 'unauthorized' });
    }
    return usersByToken.get(token);
  }

  return {
    authenticateToken,
    loadAccount,
    revokeTokens,
    revokeToken: (token) => usersByToken.delete(token),
    getBusinessData: (businessId) => dataByBusinessId.get(businessId),
    deleteBusiness: (businessId) => dataByBusinessId.delete(businessId),
    findMembershipByToken: (token) =>
      usersByToken.has(token) ? findMembership(usersByToken.get(token)) : undefined,
    removeMember: ({ data, user }, memberId) => writeMember(data, 'delete', { id: memberId }, user),

    /** Returns `{user, businessId, data, member}` when the token's user has the given `role` and `businessId`. */
    authorizeMember(token, { role, businessId } = {}) {
      const user = authenticateToken(token);
      const membership = findMembership(user);
      if (!membership || (businessId && businessId !== membership.businessId)) {
        throw new ApiError({ code: 'not_a_member' });
      }
      if (role && membership.member.role !== role) {
        throw new ApiError({ code: 'forbidden' });
      }
      return { user, ...membership };
    },

    signIn(email) {
      const user = usersByEmail.get(email) ?? { id: generateTestId(), email };
      const token = `token-${generateTestId()}`;
      usersByEmail.set(email, user);
      usersByToken.set(token, user);
      return { token, ...loadAccount(user) };
    },

    deleteUser({ email }) {
      revokeTokens(email);
      usersByEmail.delete(email);
    },

    createBusiness(user, fields) {
      if (findMembership(user)) {
        throw new ApiError({ code: 'already_has_business' });
      }
      const now = getServerTime();
      const business = buildBusiness({ createdAt: now, editedAt: now, editedBy: user.email, ...fields });
      const data = createBusinessData({ getServerTime });
      const owner = {
        id: generateTestId(),
        userId: user.id,
        email: user.email,
        role: 'owner',
        status: 'active',
      };
      data.seedRecord('business', business, user);
      writeMember(data, 'create', owner, user);
      dataByBusinessId.set(business.id, data);
      return business;
    },

    inviteMember({ data, user }, email) {
      const existingMember = data.listRecords('member').find((member) => member.email === email);
      if (existingMember?.status === 'active') {
        throw new ApiError({ code: 'already_member', field: 'email' });
      }
      const member = {
        id: existingMember?.id ?? generateTestId(),
        email,
        role: 'coowner',
        status: 'invited',
      };
      writeMember(data, 'create', member, user);
      return member;
    },
  };
}
