import { hasDuplicateName } from '@steady/domain/circle/duplicate-names';
import type * as z from 'zod';
import { loadDevicePeople } from '../../data/profiles/device-people';
import { useWorkspace } from '../../data/session/session-context';

/** Refuses the name of anyone else on this device, because a reminder shows only a name. */
export function useUniqueNameSchema<Schema extends z.ZodType<{ displayName: string }>>(
  schema: Schema,
  personId: string | undefined,
): Schema {
  const workspace = useWorkspace();
  return schema.refine(
    async ({ displayName }) =>
      !hasDuplicateName(
        { id: personId ?? '', name: displayName },
        await loadDevicePeople(workspace),
      ),
    { path: ['displayName'], params: { messageKey: 'family.editor.nameInUse' } },
  );
}
