import type { RoutineChange } from '@steady/domain/routines/routine-changes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../../data/subject/subject';
import { useSubjectDay } from '../../../data/subject/use-now';
import { joinDetails } from '../../../i18n/join-details';
import { useFormatter } from '../../../i18n/use-formatter';
import { Button } from '../../../ui/button';
import { Column, Panel, Row, type PanelTone } from '../../../ui/layout';
import { useShowMessage } from '../../../ui/messages';
import { Text } from '../../../ui/text';
import { usePersonName } from '../../circle/use-person-name';
import { describeChange } from './describe-change';

interface ChangePanelProps {
  change: RoutineChange;
  tone?: PanelTone;
  /** Small buttons, shown after Undo. */
  children?: ReactNode;
}

export function ChangePanel({ change, tone, children }: ChangePanelProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { writeEdits } = useSubject();
  const { zone } = useSubjectDay();
  const getPersonName = usePersonName();
  const showMessage = useShowMessage();
  const title = t('routines.changes.changedBy', { name: getPersonName(change.authorId) });

  async function undoChange(): Promise<void> {
    await writeEdits(change.undoEdits);
    showMessage({ text: t('routines.changes.undone') });
  }

  return (
    <Panel tone={tone} role="group" aria-label={title}>
      <Column gap={0}>
        <Text variant="strong" headingLevel={2}>
          {title}
        </Text>
        <Text variant="secondary">
          {joinDetails(change.routineName, formatter.formatDateTime(change.at, zone))}
        </Text>
      </Column>
      <Column gap={4}>
        {describeChange(change, t, formatter).map((line, index) => (
          <Text key={index}>{line}</Text>
        ))}
      </Column>
      {change.undoEdits.length > 0 ? (
        <Row wrap>
          <Button size="small" label={t('common.undo')} onPress={undoChange} />
          {children}
        </Row>
      ) : (
        <Text variant="secondary">{t('routines.changes.replaced')}</Text>
      )}
    </Panel>
  );
}
