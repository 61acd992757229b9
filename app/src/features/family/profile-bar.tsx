import { router, useSegments } from 'expo-router';
import Lock from '@lucide/icons/icons/lock';
import Users from '@lucide/icons/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../data/subject/viewer';
import { Icon } from '../../ui/icon';
import { createLazyComponent } from '../../ui/lazy-screen';
import { Text } from '../../ui/text';
import { TARGET_SIZE, useTheme } from '../../ui/theme/theme';
import { Touchable } from '../../ui/touchable';
import { PersonPicture } from './person-picture';
import { usePerson, useProfileIds } from './use-person';

const SwitcherSheet = createLazyComponent(
  async () => (await import('../lazy-exports')).SwitcherSheet,
);

/** The bar does not scroll, and must fit on one line at 320 dp. */
const MAX_TEXT_SCALE = 1.1;
/** Step by step needs the height, and the family screens name a person of their own. */
const SECTIONS_WITHOUT_BAR = ['follow', 'family'];

function ViewerButton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { subject, isSimpleMode } = useViewer();
  const person = usePerson(subject.ownerId);
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const action = t(isSimpleMode ? 'family.simpleMode.unlock' : 'family.switcher.open');

  return (
    <>
      <Touchable
        label={`${person.name}, ${action}`}
        onPress={() => (isSimpleMode ? router.push('/unlock') : setIsSwitcherOpen(true))}
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          gap: 8,
          minHeight: TARGET_SIZE.small,
          paddingHorizontal: 16,
          backgroundColor: colors.surface,
        }}
      >
        <PersonPicture person={person} size={34} />
        <Text variant="strong" numberOfLines={1} maxScale={MAX_TEXT_SCALE} style={{ flex: 1 }}>
          {person.name}
        </Text>
        <Icon glyph={isSimpleMode ? Lock : Users} color="primary" size={20} />
        <Text variant="label" color="primary" maxScale={1}>
          {action}
        </Text>
      </Touchable>
      {isSwitcherOpen && <SwitcherSheet onClose={() => setIsSwitcherOpen(false)} />}
    </>
  );
}

/** Says whose screen this is. In a profile it stays above the editors, so none is used by mistake. */
export function ProfileBar() {
  const { subject, isSimpleMode } = useViewer();
  const hasProfiles = useProfileIds().length > 0;
  const [group, section = '']: string[] = useSegments();
  const isEditingProfile =
    subject.kind === 'managed' &&
    !isSimpleMode &&
    group === '(account)' &&
    !SECTIONS_WITHOUT_BAR.includes(section);

  if (!hasProfiles && !isSimpleMode) return null;
  return (group === '(tabs)' || isEditingProfile) && <ViewerButton />;
}
