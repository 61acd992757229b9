import type { LogEntry } from '@steady/domain/health/log-search';
import Pencil from '@lucide/icons/icons/pencil';
import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../../data/queries/read';
import { useCanWrite } from '../../../data/subject/use-can-write';
import { joinDetails } from '../../../i18n/join-details';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { TextField } from '../../../ui/fields/text-field';
import { Panel, Row } from '../../../ui/layout';
import { ReadView } from '../../../ui/read-view';
import { ListScreen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { useLinkedPerson } from '../../circle/linked-person-context';
import { Picture } from '../../pictures/picture';
import { AddButton } from '../add-button';
import { useOpenHealthRoute } from '../health-routes';
import { useDayFormatter } from '../use-day-formatter';
import { useLogEntries } from './use-log-entries';

const LogEntryCard = memo(function LogEntryCard({ entry }: { entry: LogEntry }) {
  const { t } = useTranslation();
  const openRoute = useOpenHealthRoute();
  const canEdit = useCanWrite('dailyLog');
  const day = useDayFormatter().formatDay(entry.date);
  return (
    <Panel gap={8}>
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Text variant="label" headingLevel={2}>
          {joinDetails(day, entry.onlyMe && t('common.onlyMe'))}
        </Text>
        {canEdit && (
          <Button
            size="small"
            variant="plain"
            icon={Pencil}
            label={t('common.edit')}
            spokenLabel={`${t('common.edit')}: ${day}`}
            onPress={() => openRoute(`edit-log-entry?entryId=${entry.id}`)}
            style={{ margin: -12 }}
          />
        )}
      </Row>
      <Text>{entry.text}</Text>
      {entry.tags.length > 0 && <Text variant="secondary">{joinDetails(...entry.tags)}</Text>}
    </Panel>
  );
});

function ResultSummary({ entryCount, isSearching }: { entryCount: number; isSearching: boolean }) {
  const { t } = useTranslation();
  const canEdit = useCanWrite('dailyLog');
  if (isSearching) {
    return (
      <Text variant="secondary" role="status">
        {entryCount > 0
          ? t('health.log.matchCount', { count: entryCount })
          : t('health.log.noMatch')}
      </Text>
    );
  }
  if (entryCount > 0) return null;
  return (
    <EmptyState
      picture={<Picture picture="memo" size={64} />}
      title={t('health.log.emptyTitle')}
      text={t(canEdit ? 'health.log.emptyText' : 'health.log.emptyLinkedText')}
    />
  );
}

export function LogTab({ tabs }: { tabs: ReactNode }) {
  const { t } = useTranslation();
  const linkedPerson = useLinkedPerson();
  const canEdit = useCanWrite('dailyLog');
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const { read, loadAllEntries } = useLogEntries(query);

  function handleSearchChange(text: string): void {
    loadAllEntries();
    setSearchText(text);
  }

  return (
    <ListScreen
      title={t('health.title')}
      subtitle={linkedPerson?.name}
      footer={canEdit && <AddButton label={t('health.log.add')} path="edit-log-entry" />}
      list={{
        data: getReadValue(read),
        renderItem: ({ item }) => <LogEntryCard entry={item} />,
        onScroll: loadAllEntries,
      }}
    >
      {tabs}
      {read.status !== 'notShared' && (
        <TextField
          label={t('health.log.search')}
          returnKeyType="search"
          autoCorrect={false}
          value={searchText}
          onChange={handleSearchChange}
        />
      )}
      <ReadView read={read}>
        {(entries) => <ResultSummary entryCount={entries.length} isSearching={query !== ''} />}
      </ReadView>
    </ListScreen>
  );
}
