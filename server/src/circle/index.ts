import { nicknamesTable } from '../access/circle-names';
import { linkViewsTable } from '../access/link-views';
import { acceptLink } from './accept-link';
import { cancelInvite } from './cancel-invite';
import { createInvite } from './create-invite';
import { getInvite } from './get-invite';
import { getLinkedPerson } from './get-linked-person';
import { grantPermissions } from './grant-permissions';
import { purgeInvites } from './invites';
import { listLinkViews } from './list-link-views';
import { listLinkedPeople } from './list-linked-people';
import { listUnmarkedDoses } from './list-unmarked-doses';
import { requestLink } from './request-link';
import { revokeLink } from './revoke-link';
import { revokePermission } from './revoke-permission';
import { setNickname } from './set-nickname';
import { syncLinks } from './sync-links';
import { invitesTable, permissionGrantsTable } from './tables';

export const circle = {
  handlers: {
    createInvite,
    getInvite,
    cancelInvite,
    requestLink,
    acceptLink,
    grantPermissions,
    revokePermission,
    revokeLink,
    syncLinks,
    listLinkViews,
    listLinkedPeople,
    listUnmarkedDoses,
    getLinkedPerson,
    setNickname,
  },
  jobs: [purgeInvites],
  tables: [invitesTable, permissionGrantsTable, linkViewsTable, nicknamesTable],
};
