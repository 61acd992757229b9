import { canWriteEntity } from '@steady/domain/access/access';
import type { EntityName } from '@steady/domain/entities/registry';
import { useSubject } from './subject';

/** Whether to show the controls that edit the subject's records of `entity`. */
export function useCanWrite(entity: EntityName): boolean {
  return canWriteEntity(useSubject().access, entity);
}
