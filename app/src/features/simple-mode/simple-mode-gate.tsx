import type { ComponentType, ReactNode } from 'react';
import { useViewer } from '../../data/subject/viewer';
import { createLazyScreen } from '../../ui/lazy-screen';

const LockedScreen = createLazyScreen(async () => (await import('../lazy-exports')).UnlockScreen);
const TodayScreen = createLazyScreen(
  async () => (await import('../lazy-exports')).SimpleTodayScreen,
);
const CheckInScreen = createLazyScreen(
  async () => (await import('../lazy-exports')).SimpleCheckInScreen,
);

/** Route names relative to their navigator. A route that is listed nowhere here is locked. */
const OPEN_ROUTES = [
  '(tabs)',
  '(account)',
  'follow/[routineId]',
  'emotions/suggestions',
  'calm',
  'calm/breathing',
  'calm/grounding',
  'calm/timer',
  'cards',
  'cards/conversation',
  'cards/quiet',
  'cards/show',
  'cards/type',
  'about-me',
  'crisis/index',
  'crisis/country',
];

const REPLACED_ROUTES: Partial<Record<string, ComponentType>> = {
  index: TodayScreen,
  today: TodayScreen,
  'emotions/check-in': CheckInScreen,
};

/** Wraps every screen of every navigator, so neither a link nor the history mounts a locked one. */
export function SimpleModeGate({
  routeName,
  children,
}: {
  routeName: string;
  children: ReactNode;
}) {
  if (!useViewer().isSimpleMode || OPEN_ROUTES.includes(routeName)) return children;
  const Replacement = REPLACED_ROUTES[routeName] ?? LockedScreen;
  return <Replacement />;
}
