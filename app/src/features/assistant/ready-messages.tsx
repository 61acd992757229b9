import { useTranslation } from 'react-i18next';
import { List, ListRow } from '../../ui/list';
import { Picture } from '../pictures/picture';

const STARTERS = [
  { name: 'overload', picture: 'face-with-spiral-eyes' },
  { name: 'task', picture: 'basket' },
  { name: 'change', picture: 'spiral-calendar' },
  { name: 'script', picture: 'raised-hand' },
  { name: 'idiom', picture: 'thinking-face' },
] as const;

/** Messages that are sent with one press, with no typing. */
export function ReadyMessages({ onSend }: { onSend: (text: string) => Promise<void> }) {
  const { t } = useTranslation();
  return (
    <List>
      {STARTERS.map(({ name, picture }) => (
        <ListRow
          key={name}
          leading={<Picture picture={picture} size={36} />}
          title={t(`assistant.starters.${name}`)}
          onPress={() => onSend(t(`assistant.starters.${name}`))}
        />
      ))}
    </List>
  );
}
