import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import CloudOff from '@lucide/icons/icons/cloud-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countUnsentChanges, eraseProfile } from '../../../data/profiles/ended-profiles';
import { useWorkspace } from '../../../data/session/session-context';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { usePerson } from '../use-person';

/** Asks what to do with the unsent changes of a profile that the account no longer manages. */
export function EndedProfileBanner({ ownerId }: { ownerId: string }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { name } = usePerson(ownerId);
  const [isOpen, setIsOpen] = useState(false);
  const { data: count = 0 } = useQuery({
    queryKey: ['outbox', ownerId],
    queryFn: () => countUnsentChanges(workspace, ownerId),
  });
  if (count === 0) return null;

  function openExport(): void {
    setIsOpen(false);
    router.push(`/settings/data?profileId=${ownerId}`);
  }

  return (
    <>
      <Banner
        icon={CloudOff}
        text={t('family.ended.banner', { name, count })}
        actions={[{ label: t('family.ended.review'), onPress: () => setIsOpen(true) }]}
      />
      {isOpen && (
        <Sheet title={t('family.ended.title')} onClose={() => setIsOpen(false)}>
          <Text>{t('family.ended.text', { name })}</Text>
          <Button variant="primary" label={t('family.profile.export')} onPress={openExport} />
          <Button
            variant="help"
            label={t('family.ended.erase')}
            onPress={() => eraseProfile(workspace, ownerId)}
          />
        </Sheet>
      )}
    </>
  );
}
