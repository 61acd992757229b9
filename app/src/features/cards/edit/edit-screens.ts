// One lazy chunk, so that the modules these screens share stay out of the first screen's script.
export { CardEditorScreen } from './card-editor-screen';
export { EditCardsScreen } from './edit-cards-screen';
export { GroupsScreen } from './groups-screen';
export { OptionsScreen } from './options-screen';
export { ReorderScreen } from './reorder-screen';
