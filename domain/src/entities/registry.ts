import * as z from 'zod';
import { assistantEntities } from './assistant';
import { cardEntities } from './cards';
import type { EntityDefinition } from './define-entity';
import { emotionEntities } from './emotions';
import { familyEntities } from './family';
import { healthEntities } from './health';
import { locationEntities } from './location';
import { preferences, zoneChange } from './person';
import { routineEntities } from './routines';
import { supportEntities } from './support';

export const entities = {
  preferences,
  zoneChange,
  ...routineEntities,
  ...healthEntities,
  ...emotionEntities,
  ...supportEntities,
  ...cardEntities,
  ...locationEntities,
  ...assistantEntities,
  ...familyEntities,
};

export type EntityName = keyof typeof entities;
export type EntityData<Name extends EntityName> = z.output<(typeof entities)[Name]['schema']>;
/** What a write supplies: fields with a default may be left out. */
export type EntityInput<Name extends EntityName> = z.input<(typeof entities)[Name]['schema']>;

export const ENTITY_NAMES = Object.keys(entities) as EntityName[];
export const entityNameSchema = z.enum(ENTITY_NAMES);

export function isEntityName(name: string): name is EntityName {
  return Object.hasOwn(entities, name);
}

/** The definition with its data type erased, for code that handles every entity alike. */
export function getEntity(name: EntityName): EntityDefinition<object> {
  return entities[name];
}

/** The history of entity `x`, where it keeps one, is the entity `xRevision`. */
export function findRevisionEntity(name: EntityName): EntityName | null {
  const revisionName = `${name}Revision`;
  return isEntityName(revisionName) ? revisionName : null;
}

export function isRevisionEntity(name: string): name is EntityName {
  return isEntityName(name) && name.endsWith('Revision');
}
