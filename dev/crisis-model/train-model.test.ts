import model from '../../domain/src/crisis-model/model.json' with { type: 'json' };
import { isDeepStrictEqual } from 'node:util';
import { expect, test } from 'vitest';
import { loadCorpus } from './corpus';
import { trainModel } from './train-model';

test('the committed model is the result of training on the corpus', () => {
  // `toEqual` would print a diff of the whole model.
  const isCurrent = isDeepStrictEqual(trainModel(loadCorpus()), model);

  expect(isCurrent, 'model.json is out of date: run `npm run train:crisis`').toBe(true);
});
