import { cpSync } from 'node:fs';

/** Expo serves public files only from inside the project, and refuses a link that leaves it. */
export function copyPublicFiles(): void {
  cpSync(new URL('../app/public', import.meta.url), new URL('public', import.meta.url), {
    recursive: true,
  });
}
