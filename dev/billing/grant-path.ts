export const GRANT_PATH = '/dev/billing/grant';
