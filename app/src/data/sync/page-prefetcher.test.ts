import { expect, test } from 'vitest';
import { createPagePrefetcher } from './page-prefetcher';

function buildPage(version, checkpoint = 'first') {
  return { cursor: { version, checkpoint }, latestVersion: 11_000 };
}

/** Passes `pages` to a prefetcher in turn, and lists the versions that it requests. */
function listRequestedVersions(pages) {
  const versions = [];
  const fetchNextPage = createPagePrefetcher(async ({ version }) => versions.push(version));
  for (const page of pages) fetchNextPage(page);
  return versions;
}

test('two pages are in flight at once', () => {
  expect(listRequestedVersions([buildPage(2000)])).toEqual([2000, 4000]);
});

test('full pages are each requested once', () => {
  const versions = [2000, 4000, 6000, 8000, 10_000];
  expect(listRequestedVersions(versions.map((version) => buildPage(version)))).toEqual(versions);
});

test('a history with gaps causes one unused request', () => {
  const pages = [buildPage(2000), buildPage(6000), buildPage(10_000)];
  expect(listRequestedVersions(pages)).toEqual([2000, 4000, 6000, 10_000]);
});

test('a page that was prefetched under another checkpoint is requested again', () => {
  const pages = [buildPage(2000), buildPage(4000, 'second')];
  expect(listRequestedVersions(pages)).toEqual([2000, 4000, 4000]);
});
