// One lazy chunk for the screens that open from Cards.
export { ConversationScreen } from './conversation-screen';
export { QuietScreen } from './quiet-screen';
export { ShowCardScreen } from './show-card-screen';
export { TypeScreen } from './type-screen';
