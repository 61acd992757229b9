import { lazyEn } from './en/lazy';
import { lazyEs } from './es/lazy';
import { addStrings } from './i18n';

// The text that no first screen shows arrives with the code that shows it.
addStrings('en', lazyEn);
addStrings('es', lazyEs);
