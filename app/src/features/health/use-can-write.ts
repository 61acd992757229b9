import { canWriteEntity } from '@steady/domain/access/access';
import type { EntityName } from '@steady/domain/entities/registry';
import { useSubject } from '../../data/subject/subject';

export function useCanWrite(entity: EntityName): boolean {
  return canWriteEntity(useSubject().access, entity);
}
