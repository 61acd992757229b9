import { noteTextSchema } from '@steady/domain/api/alerts';
import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { getReadValue } from '../../data/queries/read';
import { useRemoteQuery } from '../../data/queries/use-remote-query';
import { useWorkspace } from '../../data/session/session-context';
import { useSubject } from '../../data/subject/subject';
import { useDevice } from '../../device/device-context';
import { joinDetails } from '../../i18n/join-details';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { TextField } from '../../ui/fields/text-field';
import { Column, Panel } from '../../ui/layout';
import { ReadView } from '../../ui/read-view';
import { ListScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useLinkedPerson } from '../circle/linked-person-context';
import { useDraftForm } from '../forms/use-draft-form';
import { useFormatInstant } from '../../i18n/use-format-instant';
import { Picture } from '../pictures/picture';

const noteFormSchema = z.object({ text: noteTextSchema });

function NoteForm({ linkId }: { linkId: string }) {
  const { t } = useTranslation();
  const { callApi, signals } = useWorkspace();
  const { system } = useDevice();
  const form = useDraftForm(`note.${linkId}`, {
    schema: noteFormSchema,
    initialValues: { text: '' },
  });
  // A retry of the same text keeps its id, so a request that timed out makes no second note.
  const lastAttempt = useRef<{ id: string; text: string } | null>(null);

  const sendNote = () =>
    form.submitForm(async ({ text }) => {
      if (lastAttempt.current?.text !== text) lastAttempt.current = { id: system.createId(), text };
      await callApi('sendNote', { linkId, ...lastAttempt.current });
      lastAttempt.current = null;
      await form.discardDraft();
      signals.emit({ topic: 'account' });
    });

  return (
    <Column gap={8}>
      <TextField
        multiline
        label={t('alerts.notes.field')}
        hint={t('alerts.notes.hint')}
        {...form.bindField('text')}
      />
      <Button variant="primary" label={t('alerts.notes.send')} onPress={sendNote} />
    </Column>
  );
}

/** Serves a caregiver under `/people/[personId]`, and a recipient at `/notes/[linkId]`. */
export function NotesScreen() {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const { personId } = useWorkspace();
  const { viewAs } = useSubject();
  const params = useLocalSearchParams<{ linkId: string }>();
  const linkId = useLinkedPerson()?.linkId ?? params.linkId;
  const read = useRemoteQuery('listNotes', { linkId });
  const thread = getReadValue(read);

  return (
    <ListScreen
      title={t('alerts.notes.title')}
      subtitle={thread && t('alerts.notes.between', { name: thread.otherName })}
      list={{
        data: thread?.notes,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => (
          <Panel gap={4} tone={item.authorId === personId ? 'tint' : 'surface'}>
            <Text variant="label">{joinDetails(item.authorName, formatInstant(item.at))}</Text>
            <Text selectable>{item.text}</Text>
          </Panel>
        ),
      }}
    >
      {!viewAs && <NoteForm linkId={linkId} />}
      <ReadView read={read}>
        {({ notes }) =>
          notes.length === 0 && (
            <EmptyState
              picture={<Picture picture="envelope" size={64} />}
              title={t('alerts.notes.empty')}
              text={t('alerts.notes.emptyHint')}
            />
          )
        }
      </ReadView>
    </ListScreen>
  );
}
