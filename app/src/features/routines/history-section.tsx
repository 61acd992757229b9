import { buildEraseHistoryEdits } from '@steady/domain/routines/erase-history';
import { router } from 'expo-router';
import Eraser from '@lucide/icons/icons/eraser';
import Users from '@lucide/icons/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../data/subject/subject';
import { useZones } from '../../data/subject/subject-provider';
import { useSubjectDay } from '../../data/subject/use-now';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Section } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { useShowMessage } from '../../ui/messages';
import { Text } from '../../ui/text';

export function HistorySection() {
  const { t } = useTranslation();
  const { reader, writeEdits } = useSubject();
  const { today } = useSubjectDay();
  const zones = useZones();
  const showMessage = useShowMessage();
  const [isConfirming, setIsConfirming] = useState(false);

  async function eraseHistory(): Promise<void> {
    await writeEdits(await buildEraseHistoryEdits(reader, zones, today));
    setIsConfirming(false);
    showMessage({ text: t('routines.history.erased') });
  }

  return (
    <Section title={t('routines.history.title')}>
      <List>
        <ListRow
          icon={Users}
          title={t('routines.changes.title')}
          onPress={() => router.push('/routines/changes')}
        />
        <ListRow
          icon={Eraser}
          title={t('routines.history.erase')}
          onPress={() => setIsConfirming(true)}
        />
      </List>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('routines.history.eraseQuestion')}
          confirmLabel={t('routines.history.eraseConfirm')}
          onConfirm={eraseHistory}
          onCancel={() => setIsConfirming(false)}
        >
          <Text>{t('routines.history.eraseEffect')}</Text>
          <Text variant="strong">{t('routines.history.eraseKeeps')}</Text>
        </ConfirmSheet>
      )}
    </Section>
  );
}
