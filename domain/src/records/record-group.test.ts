import { expect, test } from 'vitest';
import { MAX_INSTANT } from '../fields';
import { syncRecordSchema } from './record';
import {
  decodeRecordGroup,
  encodeRecordGroups,
  RECORD_TUPLE_FIELDS,
  recordGroupSchema,
} from './record-group';

const RECORD = {
  entity: 'card',
  id: 'a',
  data: { text: 'Sí' },
  updatedAt: 1,
  updatedBy: 'sam',
  deviceId: 'phone',
  sortKey: '9999',
};
const [GROUP] = encodeRecordGroups([RECORD]);
const BOUNDARY_VALUES = [
  ...[0, 1, 80, 81, 160, 161].map((length) => 'a'.repeat(length)),
  ...['a b', 'a\n', '1', -1, 0, 0.5, MAX_INSTANT, MAX_INSTANT + 1, null, true, {}, []],
];

test('decoding gives back the encoded records', () => {
  const changes = [
    { id: 'b', data: null },
    { entity: 'routine' },
    { updatedBy: 'ana' },
    { deviceId: 'tablet' },
  ];
  const records = [RECORD, ...changes.map((change) => ({ ...RECORD, ...change }))];
  expect(encodeRecordGroups(records).flatMap(decodeRecordGroup)).toEqual(records);
});

test.each(RECORD_TUPLE_FIELDS)('a group accepts the same values of %s as a record', (field) => {
  const records = BOUNDARY_VALUES.map((value) => ({ ...RECORD, [field]: value }));
  expect(
    records.filter(
      (record) => recordGroupSchema.safeParse(encodeRecordGroups([record])[0]).success,
    ),
  ).toEqual(records.filter((record) => syncRecordSchema.safeParse(record).success));
});

test.each(['', '[["a",null,1,""]', '{}', '[null]', '[["a",null,1]]', '[["a",null,1,"",0]]'])(
  'a group whose tuples are %j is refused',
  (tuples) => expect(recordGroupSchema.safeParse({ ...GROUP, tuples }).success).toBe(false),
);
