import { PICTURE_NAMES } from './picture-names';

// As assets, the pictures would add a module and a hash each to the entry script.
export const PICTURE_SOURCES = Object.fromEntries(
  PICTURE_NAMES.map((name) => [name, `/pictures/${name}.svg`]),
);
