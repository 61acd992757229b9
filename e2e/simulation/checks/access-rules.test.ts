import { encodeRecordGroups } from '@steady/domain/records/record-group';
import { expect, test } from 'vitest';
import { findEditIndexes } from './access-rules';

const record = { entity: 'card', id: 'a', data: { editIndex: 7 } };

test.each([
  ['read', record],
  ['pulled', encodeRecordGroups([record])[0]],
])('the leak check finds the edit of a %s record', (_kind, wireRecord) => {
  expect(findEditIndexes(JSON.stringify({ records: [wireRecord] }))).toEqual([7]);
});
