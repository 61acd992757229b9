import { randomUUID } from 'node:crypto';
import { LANGUAGES } from '@steady/domain/fields';
import { routineDraftSchema } from '@steady/domain/routines/routine-draft';
import { describe, expect, test } from 'vitest';
import { getI18n } from '../../i18n/i18n';
import { buildStarterDraft, STARTER_ROUTINES } from './starter-routines';

describe.each(LANGUAGES)('in %s', (language) => {
  test.each(STARTER_ROUTINES)('the starter $name can be saved unchanged', (starter) => {
    const draft = buildStarterDraft(starter, getI18n(language).t, randomUUID);
    expect(routineDraftSchema.safeParse(draft).error).toBeUndefined();
  });
});
