// One module for the family routes, so that they load as one chunk.
export { FamilyScreen } from './family-screen';
export { HandoverScreen } from './handover-screen';
export { ManagedProfileScreen } from './managed-profile-screen';
export { EditProfileScreen, NewProfileScreen } from './profile-editor-screens';
