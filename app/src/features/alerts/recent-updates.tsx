import { hasAnyPermission } from '@steady/domain/access/access';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useRemoteQuery, WITHOUT_POLLING } from '../../data/queries/use-remote-query';
import { useWorkspace } from '../../data/session/session-context';
import { useSubject } from '../../data/subject/subject';
import { Button } from '../../ui/button';
import { ToggleField } from '../../ui/fields/toggle-field';
import { Row, Section } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { ReadView } from '../../ui/read-view';
import { useLinkedPerson } from '../circle/linked-person-context';
import { getUpdateKey, UpdateRow } from './update-row';

const RECENT_UPDATE_COUNT = 4;

function DoseWatchToggle({ linkId }: { linkId: string }) {
  const { t } = useTranslation();
  const { callApi, signals } = useWorkspace();
  const { viewAs } = useSubject();
  const watch = getReadValue(useRemoteQuery('getDoseWatch', { linkId }, WITHOUT_POLLING));
  if (!watch) return null;

  async function saveWatch(isEnabled: boolean): Promise<void> {
    await callApi('setDoseWatch', { linkId, isEnabled });
    signals.emit({ topic: 'account' });
  }
  return (
    <List>
      <ToggleField
        label={t('alerts.doseWatch')}
        hint={t('alerts.doseWatchHint')}
        disabled={!!viewAs}
        value={watch.isEnabled}
        onChange={saveWatch}
      />
    </List>
  );
}

/** The dashboard's latest updates, the link to the notes, and the switch for unmarked doses. */
export function RecentUpdates() {
  const { t } = useTranslation();
  const { ownerId, viewAs, basePath, access } = useSubject();
  const person = useLinkedPerson();
  const read = useRemoteQuery('listUpdates', { ownerId, viewAs, limit: RECENT_UPDATE_COUNT });
  return (
    <>
      <Section title={t('alerts.updates.recent')}>
        <ReadView read={read}>
          {({ updates }) => (
            <List>
              {updates.length === 0 && (
                <ListRow title={t('alerts.updates.empty')} detail={t('alerts.updates.emptyHint')} />
              )}
              {updates.map((update) => (
                <UpdateRow key={getUpdateKey(update)} update={update} />
              ))}
            </List>
          )}
        </ReadView>
        <Row wrap>
          <Button
            grow={1}
            size="small"
            label={t('alerts.updates.showAll')}
            onPress={() => router.push(`${basePath}/updates`)}
          />
          <Button
            grow={1}
            size="small"
            label={t('alerts.notes.title')}
            onPress={() => router.push(`${basePath}/notes`)}
          />
        </Row>
      </Section>
      {person && hasAnyPermission(access, ['health']) && <DoseWatchToggle linkId={person.linkId} />}
    </>
  );
}
