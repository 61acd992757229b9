import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWorkspace } from '../../data/session/session-context';
import { useViewer } from '../../data/subject/viewer';
import { Sheet } from '../../ui/sheet';
import { openDestination } from './destination';
import { PersonPicture } from './person-picture';
import { PictureTile, TILE_PICTURE_SIZE, TileGrid } from './picture-tile';
import { usePerson, useProfileIds } from './use-person';

function PersonTile({ id, onChosen }: { id: string; onChosen: () => void }) {
  const workspace = useWorkspace();
  const person = usePerson(id);
  const isViewer = useViewer().subject.ownerId === id;

  function choosePerson(): void {
    onChosen();
    if (!isViewer) openDestination(workspace, { viewerId: id, path: '/' });
  }

  return (
    <PictureTile
      title={person.name}
      picture={<PersonPicture person={person} size={TILE_PICTURE_SIZE} />}
      isSelected={isViewer}
      onPress={choosePerson}
    />
  );
}

export function SwitcherSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const ids = [useWorkspace().personId, ...useProfileIds()];
  return (
    <Sheet title={t('family.switcher.title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('family.switcher.title')}>
        <TileGrid>
          {ids.map((id) => (
            <PersonTile key={id} id={id} onChosen={onClose} />
          ))}
        </TileGrid>
      </View>
    </Sheet>
  );
}
