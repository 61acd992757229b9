import { randomUUID } from 'node:crypto';
import { LANGUAGES } from '@steady/domain/fields';
import { routineDraftSchema } from '@steady/domain/routines/routine-draft';
import { describe, expect, test } from 'vitest';
import { loadI18n } from '../../i18n/i18n';
import { buildStarterDraft, STARTER_ROUTINES } from './starter-routines';

describe.each(LANGUAGES)('in %s', (language) => {
  test.each(STARTER_ROUTINES)('the starter $name can be saved unchanged', async (starter) => {
    const draft = buildStarterDraft(starter, (await loadI18n(language)).t, randomUUID);
    expect(routineDraftSchema.safeParse(draft).error).toBeUndefined();
  });
});
