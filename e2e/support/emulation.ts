/** The browser settings that can change while the app runs. */
export const DEFAULT_EMULATION = {
  viewport: { width: 390, height: 844 },
  colorScheme: 'light',
  reducedMotion: 'no-preference',
  permissions: ['notifications'],
  geolocation: null,
};

/** Sets all of them, so that a reused page keeps none of its last test's. */
export async function applyEmulation(page, overrides) {
  const { viewport, colorScheme, reducedMotion, permissions, geolocation } = {
    ...DEFAULT_EMULATION,
    ...overrides,
  };
  const context = page.context();
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme, reducedMotion });
  await context.clearPermissions();
  await context.grantPermissions(permissions);
  await context.setGeolocation(geolocation);
}
