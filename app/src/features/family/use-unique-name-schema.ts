import type * as z from 'zod';
import { isNameInUse } from '../../data/profiles/is-name-in-use';
import { useWorkspace } from '../../data/session/session-context';

/** Refuses the name of anyone else on this device, because a reminder shows only a name. */
export function useUniqueNameSchema<Schema extends z.ZodType<{ displayName: string }>>(
  schema: Schema,
  personId: string | undefined,
): Schema {
  const workspace = useWorkspace();
  return schema.refine(
    async ({ displayName }) => !(await isNameInUse(workspace, displayName, personId)),
    { path: ['displayName'], params: { messageKey: 'family.editor.nameInUse' } },
  );
}
