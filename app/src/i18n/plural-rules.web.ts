// Browsers have Intl.PluralRules, so the web bundle leaves out the polyfill.
export {};
