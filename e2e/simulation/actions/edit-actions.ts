import { createLinkedSubject } from '@steady/app/data/subject/subject';
import type { SeededRandom } from '@steady/dev/demo/seeded-random';
import type { RecordEdit } from '@steady/domain/records/edits';
import { isClockCalibrated, type SimulatedDevice } from '../device';
import { findLink, getEditIndex, type Edit } from '../model';
import type { Action, World } from '../world';

const DATE = '2027-06-10';
const ENTITY_DATA = {
  medication: {
    name: 'Melatonin',
    dose: '1 tablet',
    frequency: { kind: 'daily' },
    times: [{ slotId: 'night', time: '21:00' }],
    startDate: null,
    endDate: null,
    active: true,
  },
  doseRecord: { medicationId: 'a', slotId: 'night', date: DATE, status: 'taken', at: 0 },
  dailyLog: { date: DATE, at: 0, text: 'Headache', tags: [] },
};
type EditedEntity = keyof typeof ENTITY_DATA;
const EDITED_ENTITIES = Object.keys(ENTITY_DATA) as EditedEntity[];

/** Few ids, so that edits collide. */
const drawRecordId = (random: SeededRandom) => (random.drawBoolean(0.7) ? 'a' : 'b');

function addEdit(
  { model, clock, random }: World,
  fields: Pick<Edit, 'device' | 'ownerId' | 'id'> & Partial<Edit> & { entity: EditedEntity },
): [Edit, RecordEdit] {
  const { device, entity, id } = fields;
  const edit: Edit = {
    index: model.edits.length,
    isDeletion: false,
    isOwnerOnly: entity === 'dailyLog' && random.drawBoolean(0.4),
    replacedEdit: undefined,
    madeAt: clock.now(),
    settledAt: clock.now(),
    hadCalibratedClock: isClockCalibrated(device),
    isAcknowledged: false,
    isServerOnly: false,
    ...fields,
  };
  model.edits.push(edit);
  const data = { ...ENTITY_DATA[entity], onlyMe: edit.isOwnerOnly, editIndex: edit.index };
  return [edit, { entity, id, data: edit.isDeletion ? null : data } as RecordEdit];
}

function describeEdit({ device, isDeletion, ownerId, entity, id, index }: Edit): string {
  return `${device.name} ${isDeletion ? 'deletes' : 'edits'} ${ownerId}/${entity}/${id}: edit ${index}`;
}

/** Each pairing of a device with an owner whose records it stores. */
function listReplicas({ devices, ownerIds }: World) {
  return devices.flatMap((device) =>
    ownerIds
      .filter((ownerId) => device.app.workspace.listOwnerIds().includes(ownerId))
      .map((ownerId) => ({ device, ownerId })),
  );
}

export const editRecord: Action = async (world) => {
  const { random, model } = world;
  const { device, ownerId } = random.drawItem(listReplicas(world));
  const { workspace, runTask } = device.app;
  const entity = random.drawItem(EDITED_ENTITIES);
  const id = drawRecordId(random);
  const reading = workspace.records.createReader(ownerId).get(entity, id);
  if (!(await runTask(reading))) return null;

  const replacedEdit = model.edits[getEditIndex(await reading)];
  const isDeletion = replacedEdit !== undefined && random.drawBoolean(0.2);
  const [edit, recordEdit] = addEdit(world, {
    device,
    ownerId,
    entity,
    id,
    replacedEdit,
    isDeletion,
  });
  edit.isAcknowledged = await runTask(workspace.records.writeEdits(ownerId, [recordEdit]));
  return describeEdit(edit);
};

export const recordDoseAsCaregiver: Action = (world) => {
  const { random, model, devices, ownerIds, clock } = world;
  const ownerId = random.drawItem(ownerIds);
  const device = random.drawItem(
    devices.filter(({ accountId }) => findLink(model, ownerId, accountId)?.isGuardian === false),
  );
  const [edit, recordEdit] = addEdit(world, {
    device,
    ownerId,
    entity: 'doseRecord',
    id: drawRecordId(random),
    settledAt: Infinity,
    // The server stamps it.
    hadCalibratedClock: true,
    isServerOnly: true,
  });
  const { workspace, runTask } = device.app;
  const subject = createLinkedSubject(workspace, { ownerId, permissions: [], basePath: '' });
  void runTask(subject.writeEdits([recordEdit])).then((isAcknowledged) => {
    edit.isAcknowledged = isAcknowledged;
    if (isAcknowledged) edit.settledAt = clock.now();
  });
  return describeEdit(edit);
};

/** The requests that can return an owner's records. The leak check reads their responses. */
export function listReadAttempts({ app }: SimulatedDevice, ownerId: string): (() => void)[] {
  const { callApi } = app.workspace;
  const requests = [
    ...EDITED_ENTITIES.map(
      (entity) => () => callApi('readRecords', { ownerId, entity, range: {} }),
    ),
    () => callApi('syncRecords', { ownerId, cursor: null, changes: [] }),
  ];
  return requests.map((sendRequest) => () => void app.runTask(sendRequest()));
}

/** Any device asks for any owner's records, whatever its access. */
export const attemptRead: Action = ({ random, devices, ownerIds }) => {
  const device = random.drawItem(devices);
  const ownerId = random.drawItem(ownerIds);
  const sendRequest = random.drawItem(listReadAttempts(device, ownerId));
  sendRequest();
  return `${device.name} asks for records of ${ownerId}`;
};
