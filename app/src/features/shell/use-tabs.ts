import House from '@lucide/icons/icons/house';
import LayoutGrid from '@lucide/icons/icons/layout-grid';
import Menu from '@lucide/icons/icons/menu';
import MessageCircle from '@lucide/icons/icons/message-circle';
import Sun from '@lucide/icons/icons/sun';
import Users from '@lucide/icons/icons/users';
import Waves from '@lucide/icons/icons/waves-horizontal';
import { useWorkspace } from '../../data/session/session-context';
import { useViewer } from '../../data/subject/viewer';

const TABS = {
  start: { href: '/welcome', icon: House },
  today: { href: '/', icon: Sun },
  circle: { href: '/', icon: Users },
  calm: { href: '/calm', icon: Waves },
  cards: { href: '/cards', icon: LayoutGrid },
  assistant: { href: '/assistant', icon: MessageCircle },
  more: { href: '/more', icon: Menu },
};

type TabName = keyof typeof TABS;

/** At most five, always in this order. The role chooses the first and nothing else. */
export function useTabs() {
  const { account } = useWorkspace();
  const { preferences, isSimpleMode } = useViewer();
  const { role, hiddenFeatures } = preferences;

  function listNames(): TabName[] {
    if (!account) return ['start', 'calm', 'cards'];
    if (isSimpleMode) return ['today', 'calm', 'cards'];
    return [role === 'caregiver' ? 'circle' : 'today', 'calm', 'cards', 'assistant', 'more'];
  }

  return listNames()
    .filter((name) => name !== 'assistant' || !hiddenFeatures.includes(name))
    .map((name) => ({ name, ...TABS[name] }));
}
