import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { List, ListRow } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Picture } from '../pictures/picture';

const DOCUMENTS = [
  { name: 'passport', path: '/print/passport', picture: 'identification-card' },
  { name: 'pack', path: '/print/appointment-pack', picture: 'stethoscope' },
  { name: 'schedule', path: '/print/picture-schedule', picture: 'clipboard' },
  { name: 'cards', path: '/print/cards', picture: 'scissors' },
] as const;

export function PrintScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('printing.printOrSave')}>
      <List>
        {DOCUMENTS.map(({ name, path, picture }) => (
          <ListRow
            key={name}
            title={t(`printing.${name}.title`)}
            detail={t(`printing.${name}.description`)}
            leading={<Picture picture={picture} size={40} />}
            onPress={() => router.push(path)}
          />
        ))}
      </List>
    </Screen>
  );
}
