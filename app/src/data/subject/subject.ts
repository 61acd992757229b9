import type { Access } from '@steady/domain/access/access';
import type { Permission } from '@steady/domain/access/permissions';
import { ApiError } from '@steady/domain/api/errors';
import type { SubjectInput } from '@steady/domain/api/records';
import type { EntityName } from '@steady/domain/entities/registry';
import type { RecordEdit } from '@steady/domain/records/edits';
import type { RecordRange } from '@steady/domain/records/range';
import type { RecordReader } from '@steady/domain/records/reader';
import { parseRecords } from '@steady/domain/records/record';
import { createRequiredContext } from '../../required-context';
import { sendConditionalWrite } from '../api/conditional-write';
import { NotSharedError } from '../queries/read';
import type { Workspace } from '../session/workspace';

/** The person whom a screen is about. The same screens serve every kind. */
export interface Subject extends SubjectInput {
  /** `own` and `managed` records are in SQLite. `linked` records never touch the disk. */
  kind: 'own' | 'managed' | 'linked';
  /** Decides which controls to show. The server checks again. */
  access: Access;
  /** The prefix of this person's routes, such as `/people/<id>`; empty for the viewer. */
  basePath: string;
  reader: RecordReader;
  /**
   * Saves all of `edits` or none. `seenUntil` is the `updatedAt` of the dose mark on screen, or 0.
   * Only a linked subject uses it, because it has no sync cursor to detect a conflict with.
   */
  writeEdits: (edits: RecordEdit[], options?: { seenUntil: number }) => Promise<void>;
}

export const [SubjectContext, useSubject] = createRequiredContext<Subject>('SubjectContext');

export function createLocalSubject({ personId, records }: Workspace, ownerId: string): Subject {
  return {
    kind: ownerId === personId ? 'own' : 'managed',
    ownerId,
    access: { kind: 'full' },
    basePath: '',
    reader: records.createReader(ownerId),
    writeEdits: (edits) => records.writeEdits(ownerId, edits),
  };
}

export function createLinkedSubject(
  { callApi, signals }: Workspace,
  link: SubjectInput & { permissions: Permission[]; basePath: string },
): Subject {
  const { ownerId, viewAs, permissions, basePath } = link;

  async function readRecords<Name extends EntityName>(
    entity: Name,
    range: RecordRange = {},
    id?: string,
  ) {
    const { records } = await callApi('readRecords', { ownerId, viewAs, entity, range, id });
    if (!records) throw new NotSharedError(`Entity ${entity} is not shared`);
    return parseRecords<Name>(records);
  }

  return {
    kind: 'linked',
    ownerId,
    viewAs,
    access: { kind: 'limited', permissions },
    basePath,
    reader: {
      list: readRecords,
      get: async (entity, id) => (await readRecords(entity, {}, id))[0] ?? null,
    },
    async writeEdits(edits, options) {
      if (viewAs) throw new ApiError('forbidden', 'A subject with viewAs is read-only');
      await sendConditionalWrite(0, (ifUnmodifiedSince) =>
        callApi('writeRecords', { ownerId, edits, ...options, ifUnmodifiedSince }),
      );
      signals.emit({ topic: 'records', ownerId });
    },
  };
}
