import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import type { RecordOf } from '@steady/domain/records/record';
import { useTranslation } from 'react-i18next';
import { useSubjectQuery } from '../../data/queries/use-records';
import { useWorkspace } from '../../data/session/session-context';
import { createLinkedSubject } from '../../data/subject/subject';
import { Column, Panel, Section } from '../../ui/layout';
import { ReadView } from '../../ui/read-view';
import { Text } from '../../ui/text';
import { TextList } from '../../ui/text-list';

const FIELDS = ['whatHelps', 'whatMakesItWorse', 'calmingStrategies', 'commNotes'] as const;

function ProfileAdvice({ profile }: { profile: RecordOf<'profile'> | null }) {
  const { t } = useTranslation();
  const filledFields = FIELDS.filter((field) => profile?.[field].length);
  return (
    <Panel gap={16}>
      {filledFields.length === 0 && <Text color="mutedForeground">{t('alerts.advice.empty')}</Text>}
      {filledFields.map((field) => (
        <Column key={field} gap={4}>
          <Text variant="strong" headingLevel={3}>
            {t(`alerts.advice.${field}`)}
          </Text>
          <TextList items={[profile?.[field] ?? []].flat()} />
        </Column>
      ))}
    </Panel>
  );
}

/** The sender's own advice. The server decides whether it is shared. */
export function WhatHelps({ ownerId }: { ownerId: string }) {
  const { t } = useTranslation();
  const subject = createLinkedSubject(useWorkspace(), { ownerId, permissions: [], basePath: '' });
  const read = useSubjectQuery(subject, ['whatHelps'], (reader) =>
    reader.get('profile', SINGLETON_ID),
  );
  return (
    <Section title={t('alerts.advice.title')}>
      <ReadView read={read}>{(profile) => <ProfileAdvice profile={profile} />}</ReadView>
    </Section>
  );
}
