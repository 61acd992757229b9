// EAS Build runs this hook. Without it, a release with no server address builds and then crashes
// at launch, and one with an http address cannot connect.

const { EAS_BUILD_PROFILE, EXPO_PUBLIC_API_URL } = process.env;

if (EAS_BUILD_PROFILE !== 'development' && !EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be an https URL, but is "${EXPO_PUBLIC_API_URL ?? ''}"`,
  );
}
