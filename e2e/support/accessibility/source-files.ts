import { readdirSync, readFileSync } from 'node:fs';
import { sep } from 'node:path';

const ROUTES_DIRECTORY = new URL('../../../app/src/app', import.meta.url);
const FEATURES_DIRECTORY = new URL('../../../app/src/features/', import.meta.url);
const DIALOG_TAG_PATTERN = /<(Sheet|ConfirmSheet|ModalLayer)\s/g;

/** `(account)/routines/[routineId].tsx` gives `['routines', '[routineId]']`. */
function getRouteSegments(routeFile) {
  return routeFile
    .replace(/\.tsx$/, '')
    .split(sep)
    .filter((segment) => segment !== 'index' && !segment.startsWith('('));
}

const countParameters = (routeFile) => routeFile.split('[').length - 1;

export function listRouteFiles() {
  return readdirSync(ROUTES_DIRECTORY, { recursive: true }).filter(
    (file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'),
  );
}

/** The file that serves `path`. As in the router, a static segment wins over a parameter. */
export function findRouteFile(routeFiles, path) {
  const pathSegments = path.split('?')[0].split('/').filter(Boolean);
  function matchesPath(routeFile) {
    const segments = getRouteSegments(routeFile);
    return (
      segments.length === pathSegments.length &&
      segments.every((segment, index) => segment.startsWith('[') || segment === pathSegments[index])
    );
  }
  return routeFiles
    .filter(matchesPath)
    .sort((first, second) => countParameters(first) - countParameters(second))[0];
}

/** Each feature module that renders a dialog, such as `plans/upgrade-sheet`, once for each dialog. */
export function listDialogModules() {
  return readdirSync(FEATURES_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.tsx'))
    .flatMap((file) => {
      const tags = readFileSync(new URL(file, FEATURES_DIRECTORY), 'utf8').match(
        DIALOG_TAG_PATTERN,
      );
      return (tags ?? []).map(() => file.replace(/\.tsx$/, '').replaceAll(sep, '/'));
    });
}
