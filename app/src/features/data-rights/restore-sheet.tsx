import type { ExportFile } from '@steady/domain/export/export-file';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { restorePerson } from '../../data/export/person-records';
import { useWorkspace } from '../../data/session/session-context';
import { useSubjectDay } from '../../data/subject/use-now';
import { useViewer } from '../../data/subject/viewer';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../../ui/button';
import { ChoiceField } from '../../ui/fields/choice-field';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

interface RestoreSheetProps {
  file: ExportFile;
  onRestored: (skippedCount: number) => void;
  onClose: () => void;
}

export function RestoreSheet({
  file: { document, imageFiles },
  onRestored,
  onClose,
}: RestoreSheetProps) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { subject, preferences } = useViewer();
  const { formatDateTime } = useFormatter();
  const { zone } = useSubjectDay();
  const { people } = document;
  // With several people there is no default: one child's medication must never go to another.
  const [personId, setPersonId] = useState(people.length === 1 ? people[0]?.id : subject.ownerId);
  const person = people.find(({ id }) => id === personId);

  return (
    <Sheet title={t('dataRights.restore.title')} closeLabel={t('common.cancel')} onClose={onClose}>
      <Text variant="secondary">
        {t('dataRights.restore.exportedAt', {
          time: formatDateTime(Date.parse(document.exportedAt), zone, 'medium'),
        })}
      </Text>
      {people.length > 1 && (
        <ChoiceField<string | undefined>
          label={t('dataRights.restore.whose')}
          options={people.map(({ id, name }) => ({ value: id, label: name }))}
          value={personId}
          onChange={setPersonId}
        />
      )}
      {person && (
        <>
          <Text>
            {t('dataRights.restore.summary', {
              count: person.records.length,
              from: person.name,
              to: preferences.displayName,
            })}
          </Text>
          <Button
            variant="primary"
            label={t('dataRights.restore.confirm')}
            onPress={() =>
              restorePerson(workspace, subject.ownerId, person, imageFiles).then(onRestored)
            }
          />
        </>
      )}
    </Sheet>
  );
}
