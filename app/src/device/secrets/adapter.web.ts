import type { Secrets } from './types';

// A browser has no keychain. The content security policy blocks third-party scripts.
export const secrets: Secrets = {
  get: (name) => new Promise((resolve) => resolve(localStorage.getItem(name))),
  set: (name, value) => new Promise((resolve) => resolve(localStorage.setItem(name, value))),
};
