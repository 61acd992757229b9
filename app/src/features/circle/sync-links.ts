import type { LinkState } from '@steady/domain/api/circle';
import type { EndpointOutput } from '@steady/domain/api/contract';
import type { LocalValue } from '../../data/local-values/local-values';
import type { Workspace } from '../../data/session/workspace';

type KnownLinks = EndpointOutput<'syncLinks'>;

/** The links as this device last stored them, with its own reductions. Null before the first sync. */
export const knownLinksValue: LocalValue<KnownLinks | null> = {
  key: 'knownLinks',
  defaultValue: null,
};

function listLinkStates(known: KnownLinks | null): LinkState[] {
  const links = known ? [...known.caregiverLinks, ...known.recipientLinks] : [];
  return links.map(({ id, status, permissions, updatedAt, revocationProof }) => ({
    id,
    status,
    permissions,
    updatedAt,
    revocationProof,
  }));
}

/**
 * Refreshes the known links. It sends them along, so that a server restored from a backup revokes
 * again whatever this device has stored as revoked.
 */
export async function syncLinks({ callApi, localValues }: Workspace): Promise<KnownLinks> {
  for (;;) {
    const known = localValues.get(knownLinksValue);
    const current = await callApi('syncLinks', { knownLinks: listLinkStates(known) });
    // The response is outdated if the known links changed during the request.
    if (localValues.get(knownLinksValue) !== known) continue;
    if (JSON.stringify(current) !== JSON.stringify(known)) {
      await localValues.set(knownLinksValue, current);
    }
    return current;
  }
}

export async function updateKnownLink(
  { localValues }: Workspace,
  linkId: string,
  getPatch: (link: LinkState) => Partial<LinkState>,
): Promise<void> {
  const known = localValues.get(knownLinksValue);
  if (!known) return;
  const applyPatch = <Link extends LinkState>(link: Link): Link =>
    link.id === linkId ? { ...link, ...getPatch(link) } : link;
  await localValues.set(knownLinksValue, {
    caregiverLinks: known.caregiverLinks.map(applyPatch),
    recipientLinks: known.recipientLinks.map(applyPatch),
  });
}
