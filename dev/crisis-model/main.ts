import { writeFileSync } from 'node:fs';
import { loadCorpus } from './corpus';
import { trainModel } from './train-model';

const MODEL_URL = new URL('../../domain/src/crisis-model/model.json', import.meta.url);

writeFileSync(MODEL_URL, `${JSON.stringify(trainModel(loadCorpus()), null, 2)}\n`);
