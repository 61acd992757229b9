import { ACTIVE_CAREGIVERS, FULL_ACCESS, listHolders } from './actors';
import { SAMPLE_IMAGE, SAMPLE_TIME, SAMPLES } from './entity-cases';

// A new endpoint fails the matrix until it is in one of the lists below.

export const PUBLIC_ENDPOINTS = [
  'signUp',
  'signIn',
  'requestPasswordReset',
  'resetPassword',
  'requestHandoverCode',
  'acceptHandover',
  'applyCredentialReceipt',
];

/** They act on the caller's own account, and their input can name no other. */
export const OWN_ACCOUNT_ENDPOINTS = [
  'signOut',
  'getAccount',
  'requestEmailVerification',
  'verifyEmail',
  'changePassword',
  'renewCredentialReceipt',
  'exportServerData',
  'deleteAccount',
  'checkPassword',
  'setPushToken',
  'getMapSettings',
  'getEntitlement',
];

/** Each has a test of its own in `endpoints.test.ts`, because its answer does not show a refusal. */
export const SEPARATELY_TESTED_ENDPOINTS = [
  'endSession',
  'acknowledgeMessages',
  'requestLink',
  'setFamilySeat',
];

/** They apply only to a managed profile. `guardians.test.ts` has a case for each. */
export const GUARDIAN_ENDPOINTS = [
  'createProfile',
  'listProfiles',
  'deleteProfile',
  'addGuardian',
  'removeGuardian',
  'startHandover',
  'getHandover',
  'cancelHandover',
];

export const ALERT = { id: 'alert', need: null, pressedAt: SAMPLE_TIME };

const ALERT_RECEIVERS = ['guardian', 'allPermissions', 'crisisAlerts'];
const LINKED = ['guardian', ...ACTIVE_CAREGIVERS];

/**
 * Each actor calls these with the owner's `ownerId` added to `input`. A refusal is `forbidden`,
 * `notFound`, or an output for which `hasData` is falsy.
 */
export const OWNER_ENDPOINTS = {
  syncRecords: { allowed: FULL_ACCESS, input: { cursor: null, changes: [] } },
  readRecords: {
    allowed: listHolders('emotions'),
    input: { entity: 'emotionEntry', range: {} },
    hasData: ({ records }) => records?.length,
  },
  writeRecords: {
    allowed: listHolders('routinesEdit'),
    input: { edits: [{ entity: 'routine', id: 'self', data: SAMPLES.routine }] },
  },
  listImages: { allowed: FULL_ACCESS },
  uploadImage: {
    allowed: listHolders('routinesEdit'),
    input: { imageId: 'new', dataUri: SAMPLE_IMAGE },
  },
  downloadImage: {
    allowed: FULL_ACCESS,
    input: { imageId: 'unused' },
    hasData: ({ dataUri }) => dataUri,
  },
  readActivityDays: {
    allowed: listHolders('activity'),
    input: { lastDate: '2027-06-10', dayCount: 7 },
    hasData: ({ days }) => days,
  },
  sendChatMessage: {
    allowed: FULL_ACCESS,
    input: { messageId: 'message', channel: 'chat', language: 'en', text: 'Hello' },
  },
  getChatQuota: { allowed: FULL_ACCESS },
  sendAlert: { allowed: FULL_ACCESS, input: ALERT },
  resolveAlert: { allowed: FULL_ACCESS, input: { id: 'another-alert' } },
  getSentAlert: { allowed: FULL_ACCESS },
  getAlertReach: { allowed: FULL_ACCESS },
  listOpenAlerts: { allowed: ALERT_RECEIVERS, hasData: ({ alerts }) => alerts.length },
  readAlert: { allowed: ALERT_RECEIVERS, input: { id: ALERT.id } },
  answerAlert: { allowed: ALERT_RECEIVERS, input: { id: ALERT.id, response: 'comingNow' } },
  listInbox: {
    allowed: ALERT_RECEIVERS,
    hasData: ({ messages }) =>
      messages.some(({ payload }) => payload.path === `/alerts/${ALERT.id}`),
  },
  listUpdates: {
    allowed: [...ALERT_RECEIVERS, 'emotions'],
    input: { limit: 10 },
    hasData: ({ updates }) => updates.some(({ kind }) => kind === 'emotion' || kind === 'crisis'),
  },
  createInvite: { allowed: FULL_ACCESS },
  getInvite: { allowed: FULL_ACCESS },
  cancelInvite: { allowed: FULL_ACCESS },
  syncLinks: {
    allowed: FULL_ACCESS,
    input: { knownLinks: [] },
    hasData: ({ caregiverLinks }, ownerId) =>
      caregiverLinks.some(({ recipientId }) => recipientId === ownerId),
  },
  listLinkedPeople: {
    allowed: LINKED,
    hasData: (output, ownerId) => JSON.stringify(output).includes(ownerId),
  },
  listUnmarkedDoses: {
    allowed: ['guardian', 'allPermissions', 'recordDoses'],
    hasData: ({ people }, ownerId) => people.some((person) => person.ownerId === ownerId),
  },
  setNickname: { allowed: LINKED, input: { nickname: '' } },
  getLinkedPerson: { allowed: LINKED, hasData: ({ person, authors }) => person ?? authors.length },
  getSeatUsage: { allowed: FULL_ACCESS },
};

/** The endpoints of `OWNER_ENDPOINTS` that take `viewAs`. */
export const VIEW_AS_ENDPOINTS = [
  'downloadImage',
  'getLinkedPerson',
  'listUpdates',
  'readActivityDays',
  'readRecords',
];

/**
 * Each actor calls these with a `linkId` added to `input`: first that of another caregiver's link
 * to the owner, which has `status`, and then that of their own link to the owner.
 */
export const LINK_ENDPOINTS = {
  acceptLink: {
    otherLink: FULL_ACCESS,
    ownLink: [],
    status: 'pending',
    input: { permissions: ['health'] },
  },
  grantPermissions: { otherLink: FULL_ACCESS, ownLink: [], input: { permissions: ['health'] } },
  revokePermission: {
    otherLink: FULL_ACCESS,
    ownLink: [],
    input: { permission: 'health', decidedAt: SAMPLE_TIME },
  },
  revokeLink: { otherLink: FULL_ACCESS, ownLink: [...ACTIVE_CAREGIVERS, 'pending', 'revoked'] },
  listLinkViews: { otherLink: FULL_ACCESS, ownLink: ['guardian'] },
  listNotes: { otherLink: FULL_ACCESS, ownLink: LINKED },
  sendNote: { otherLink: FULL_ACCESS, ownLink: LINKED, input: { id: 'note', text: 'Hello' } },
  getDoseWatch: { otherLink: FULL_ACCESS, ownLink: LINKED },
  setDoseWatch: {
    otherLink: [],
    ownLink: ['guardian', 'allPermissions', 'health', 'recordDoses'],
    input: { isEnabled: true },
  },
};
