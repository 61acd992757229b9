import { lazy } from 'react';

/** Lazy, so expo-camera stays out of the first screen's script. */
export const Camera = lazy(async () => ({ default: (await import('./viewfinder')).Viewfinder }));
