import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
import { careLinksTable } from '@steady/server/access/care-links-table';

// Every expectation of the matrix is written out. None is derived from the code under test.

/** Each is also the name of an actor: an active caregiver with that permission alone. */
export const PERMISSION_NAMES = [
  'routinesView',
  'routinesEdit',
  'health',
  'recordDoses',
  'emotions',
  'activity',
  'location',
  'crisisAlerts',
  'supportDetails',
];

/** Links to the owner. The inactive ones hold every permission, so only their status denies. */
const LINKS = {
  ...Object.fromEntries(PERMISSION_NAMES.map((name) => [name, { permissions: [name] }])),
  noPermissions: { permissions: [] },
  allPermissions: { permissions: PERMISSION_NAMES },
  pending: { permissions: PERMISSION_NAMES, status: 'pending' },
  revoked: { permissions: PERMISSION_NAMES, status: 'revoked' },
  guardian: { permissions: [], isGuardian: true },
  formerGuardian: { permissions: PERMISSION_NAMES, isGuardian: true, status: 'revoked' },
};

export const FULL_ACCESS = ['owner', 'guardian'];
export const ACTIVE_CAREGIVERS = [...PERMISSION_NAMES, 'noPermissions', 'allPermissions'];

/** The owner, the guardian and the caregivers who hold any of `permissionNames`. */
export function listHolders(...permissionNames) {
  return [...FULL_ACCESS, 'allPermissions', ...permissionNames];
}

/** The sorted names of the actors for whom `attemptAccess` resolves to a truthy value. */
export async function listAllowedActors(actors, attemptAccess) {
  const allowedNames = [];
  for (const actor of Object.values(actors)) {
    const isAllowed = await attemptAccess(actor).catch((error) => {
      if (error.code !== 'forbidden' && error.code !== 'notFound') throw error;
      return false;
    });
    if (isAllowed) allowedNames.push(actor.name);
  }
  return allowedNames.sort();
}

export async function createActors(server) {
  const actors = {};
  for (const name of ['owner', 'stranger', 'supportedByOwner', ...Object.keys(LINKS)]) {
    actors[name] = { ...(await createTestAccount(server, { displayName: name })), name };
  }
  const { owner, stranger, supportedByOwner } = actors;
  // Links to a third person must give no access to the owner.
  await insertCareLink(server, supportedByOwner, owner, PERMISSION_NAMES);
  await insertCareLink(server, supportedByOwner, stranger, PERMISSION_NAMES);

  const links = [];
  for (const [name, { permissions, ...overrides }] of Object.entries(LINKS)) {
    const link = await insertCareLink(server, owner, actors[name], permissions, overrides);
    actors[name].linkId = link.id;
    links.push(link);
  }

  const listAllowed = (attemptAccess) => listAllowedActors(actors, attemptAccess);
  return { actors, listAllowed, resetLinks: () => server.store.put(careLinksTable, links) };
}
