import { usePathname } from 'expo-router';
import { use, useEffect, useRef } from 'react';
import { useDevice } from '../../device/device-context';
import { MessageContext, useShowMessage } from '../../ui/messages';

/** "Deleted. Undo" is shown just before an editor closes, and must survive that navigation. */
const NAVIGATION_GRACE_MS = 2000;

/** Removes a message once the user has moved on to another screen. */
export function MessageReset() {
  const { clock } = useDevice();
  const pathname = usePathname();
  const message = use(MessageContext);
  const showMessage = useShowMessage();
  const keepUntil = useRef(0);

  useEffect(() => {
    keepUntil.current = message?.isError ? 0 : clock.now() + NAVIGATION_GRACE_MS;
  }, [message, clock]);
  useEffect(() => {
    if (clock.now() > keepUntil.current) showMessage(null);
    keepUntil.current = 0;
  }, [pathname, clock, showMessage]);
  return null;
}
