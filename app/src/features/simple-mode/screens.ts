// One module for simple mode's screens, so that they load as one chunk.
export { SimpleCheckInScreen } from './simple-check-in-screen';
export { SimpleModeScreen } from './simple-mode-screen';
export { SimpleTodayScreen } from './simple-today-screen';
export { UnlockScreen } from './unlock-screen';
