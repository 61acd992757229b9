import Plus from '@lucide/icons/icons/plus';
import { Button } from '../../ui/button';
import { useOpenHealthRoute } from './health-routes';

/** The main action of a tab: opens the editor at `path`. */
export function AddButton({ label, path }: { label: string; path: string }) {
  const openRoute = useOpenHealthRoute();
  return <Button variant="primary" icon={Plus} label={label} onPress={() => openRoute(path)} />;
}
