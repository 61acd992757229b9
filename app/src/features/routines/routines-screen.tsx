import { groupBy } from '@steady/domain/group-by';
import { loadSavedRoutines, type SavedRoutine } from '@steady/domain/routines/saved-routine';
import { router } from 'expo-router';
import Plus from '@lucide/icons/icons/plus';
import { useTranslation } from 'react-i18next';
import { useRecordQuery } from '../../data/queries/use-records';
import { useSubject } from '../../data/subject/subject';
import { useCanWrite } from '../../data/subject/use-can-write';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Section } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { ReadView } from '../../ui/read-view';
import { Screen } from '../../ui/screen';
import { useLinkedPerson } from '../circle/linked-person-context';
import { Picture } from '../pictures/picture';
import { ChangeNotice } from './changes/change-notice';
import { describeRoutine } from './describe-routine';
import { getFollowPath } from './follow-path';
import { HistorySection } from './history-section';
import { STARTER_ROUTINES } from './starter-routines';

const GROUP_NAMES = ['scheduled', 'onDemand', 'paused'] as const;

function getGroupName({ routine }: SavedRoutine): (typeof GROUP_NAMES)[number] {
  if (routine.days.length === 0) return 'onDemand';
  return routine.active ? 'scheduled' : 'paused';
}

function RoutineRow({ saved }: { saved: SavedRoutine }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { basePath } = useSubject();
  const canFollow = useCanWrite('stepCompletion');
  const { id, name } = saved.routine;
  const picture = saved.steps.find((step) => step.picture)?.picture ?? 'clipboard';
  return (
    <ListRow
      title={name}
      detail={describeRoutine(saved, t, formatter)}
      leading={<Picture picture={picture} size={40} />}
      onPress={() => router.push(`${basePath}/routines/${id}`)}
      actions={
        canFollow && (
          <Button
            size="small"
            label={t('routines.start')}
            spokenLabel={`${t('routines.start')}: ${name}`}
            onPress={() => router.push(getFollowPath({ routineId: id }))}
          />
        )
      }
    />
  );
}

function RoutineGroups({ routines }: { routines: SavedRoutine[] }) {
  const { t } = useTranslation();
  const groups = groupBy(routines, getGroupName);
  return GROUP_NAMES.filter((name) => groups.has(name)).map((name) => (
    <Section key={name} title={t(`routines.groups.${name}`)}>
      <List>
        {groups.get(name)?.map((saved) => (
          <RoutineRow key={saved.routine.id} saved={saved} />
        ))}
      </List>
    </Section>
  ));
}

function StarterSection() {
  const { t } = useTranslation();
  const { basePath } = useSubject();
  return (
    <Section title={t('routines.startersTitle')}>
      <List>
        {STARTER_ROUTINES.map(({ name, picture, steps }) => (
          <ListRow
            key={name}
            title={t(`routines.starters.${name}`)}
            detail={t('routines.stepCount', { count: steps.length })}
            leading={<Picture picture={picture} size={40} />}
            onPress={() => router.push(`${basePath}/routines/new?starter=${name}`)}
          />
        ))}
      </List>
    </Section>
  );
}

export function RoutinesScreen() {
  const { t } = useTranslation();
  const { basePath, kind } = useSubject();
  const linkedPerson = useLinkedPerson();
  const canEdit = useCanWrite('routine');
  const read = useRecordQuery(['savedRoutines'], loadSavedRoutines);

  return (
    <Screen
      title={t('routines.title')}
      subtitle={linkedPerson?.name}
      footer={
        canEdit && (
          <Button
            variant="primary"
            icon={Plus}
            label={t('routines.create')}
            onPress={() => router.push(`${basePath}/routines/new`)}
          />
        )
      }
    >
      <ReadView read={read}>
        {(routines) => (
          <>
            {routines.length === 0 && (
              <EmptyState
                title={t('routines.emptyTitle')}
                text={t(canEdit ? 'routines.emptyText' : 'routines.emptyReadOnlyText')}
              />
            )}
            <RoutineGroups routines={routines} />
            {kind !== 'linked' && <ChangeNotice />}
            {canEdit && <StarterSection />}
            {kind !== 'linked' && <HistorySection />}
          </>
        )}
      </ReadView>
    </Screen>
  );
}
