import { toInstantSortKey, type Revision } from '../entities/define-entity';
import type { EntityData } from '../entities/registry';
import { groupBy } from '../group-by';
import type { RecordEdit } from '../records/edits';
import type { RecordReader } from '../records/reader';
import { copyFields, isSameValue, listChangedFields } from './changed-fields';
import { buildDeleteEdits, loadSavedRoutines, type SavedRoutine } from './saved-routine';

/** Everything that one person saved to one routine at once. */
export interface RoutineChange {
  id: string;
  authorId: string;
  at: number;
  routineId: string;
  /** Null if only steps changed and the routine has been deleted since. */
  routineName: string | null;
  routineRevision: Revision<EntityData<'routine'>> | null;
  stepRevisions: Revision<EntityData<'routineStep'>>[];
  /** Empty once the change has been undone or replaced by later edits. */
  undoEdits: RecordEdit[];
}

type ChangeRevisions = Pick<RoutineChange, 'routineRevision' | 'stepRevisions'>;

/** The write, if any, that reverts `revision`. A field that was edited again keeps its later value. */
function revertRevision<Data extends object>(
  { recordId: id, before, after }: Revision<Data>,
  current: Data | undefined,
): { id: string; data: Data | null }[] {
  if (!before) return current ? [{ id, data: null }] : [];
  if (!after) return current ? [] : [{ id, data: before }];
  if (!current) return [];
  const fields = listChangedFields(before, after).filter((field) =>
    isSameValue(current[field], after[field]),
  );
  return fields.length > 0 ? [{ id, data: copyFields(current, before, fields) }] : [];
}

function buildUndoEdits(
  { routineRevision, stepRevisions }: ChangeRevisions,
  current: SavedRoutine | undefined,
): RecordEdit[] {
  if (routineRevision?.before === null) return current ? buildDeleteEdits(current) : [];
  if (!current && routineRevision?.after !== null) return [];

  const routineWrites = routineRevision ? revertRevision(routineRevision, current?.routine) : [];
  const stepWrites = stepRevisions.flatMap((revision) =>
    revertRevision(
      revision,
      current?.steps.find(({ id }) => id === revision.recordId),
    ),
  );
  return [
    ...routineWrites.map((write): RecordEdit => ({ entity: 'routine', ...write })),
    ...stepWrites.map((write): RecordEdit => ({ entity: 'routineStep', ...write })),
  ];
}

/** The changes that anyone but `viewerId` made from the instant `since`, newest first. */
export async function loadRoutineChanges(
  reader: RecordReader,
  { viewerId, since }: { viewerId: string; since: number },
): Promise<RoutineChange[]> {
  const range = { from: toInstantSortKey(since) };
  const [savedRoutines, routineRevisions, stepRevisions] = await Promise.all([
    loadSavedRoutines(reader),
    reader.list('routineRevision', range),
    reader.list('routineStepRevision', range),
  ]);
  const entries = [
    ...routineRevisions.map((revision) => ({
      kind: 'routine' as const,
      routineId: revision.recordId,
      revision,
    })),
    ...stepRevisions.flatMap((revision) => {
      const step = revision.after ?? revision.before;
      return step ? [{ kind: 'step' as const, routineId: step.routineId, revision }] : [];
    }),
  ].filter(({ revision }) => revision.updatedBy !== viewerId);
  const groups = groupBy(
    entries,
    ({ routineId, revision }) => `${routineId}_${revision.at}_${revision.updatedBy}`,
  );
  const getOrder = ({ before, after }: Revision<{ order: number }>) =>
    (after ?? before)?.order ?? 0;

  const changes = [...groups].flatMap(([id, group]): RoutineChange[] => {
    if (!group[0]) return [];
    const { routineId, revision } = group[0];
    const current = savedRoutines.find(({ routine }) => routine.id === routineId);
    const revisions: ChangeRevisions = {
      routineRevision: group.find((entry) => entry.kind === 'routine')?.revision ?? null,
      stepRevisions: group
        .flatMap((entry) => (entry.kind === 'step' ? [entry.revision] : []))
        .sort((a, b) => getOrder(a) - getOrder(b)),
    };
    const { before, after } = revisions.routineRevision ?? {};
    return [
      {
        id,
        authorId: revision.updatedBy,
        at: revision.at,
        routineId,
        routineName: (current?.routine ?? after ?? before)?.name ?? null,
        ...revisions,
        undoEdits: buildUndoEdits(revisions, current),
      },
    ];
  });
  return changes.sort((a, b) => b.at - a.at);
}
