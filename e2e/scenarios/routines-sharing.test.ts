import { createLinkedSubject } from '@steady/app/data/subject/subject';
import { describeChange } from '@steady/app/features/routines/changes/describe-change';
import { createFormatter } from '@steady/app/i18n/formatter';
import { loadI18n } from '@steady/app/i18n/i18n';
import { buildRoutineEdits, LAUNDRY, MORNING } from '@steady/dev/testing/routine-edits';
import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
import { signInTestClient } from '@steady/dev/testing/test-client';
import { loadRoutineChanges } from '@steady/domain/routines/routine-changes';
import { appendStep, swapSteps, toRoutineDraft } from '@steady/domain/routines/routine-draft';
import { buildSaveEdits } from '@steady/domain/routines/save-routine';
import { buildDeleteEdits, loadSavedRoutines } from '@steady/domain/routines/saved-routine';
import { beforeEach, describe, expect, test } from 'vitest';
import { startFileServer } from '../support/scenario-server';

const server = await startFileServer();
let owner;
let caregiver;

beforeEach(async () => {
  const [ownerAccount, caregiverAccount] = await Promise.all([
    createTestAccount(server),
    createTestAccount(server),
  ]);
  await insertCareLink(server, ownerAccount, caregiverAccount, ['routinesEdit']);
  await ownerAccount.writeEdits(buildRoutineEdits(MORNING));
  owner = await signInTestClient(server, ownerAccount);
  await owner.sync.syncNow();
  const { workspace } = await signInTestClient(server, caregiverAccount);
  caregiver = createLinkedSubject(workspace, {
    ownerId: ownerAccount.id,
    permissions: ['routinesEdit'],
  });
});

/** Opens the routine as the editor does. The result saves the draft that `editDraft` returns. */
async function openEditor({ reader, writeEdits }) {
  const [baseline] = await loadSavedRoutines(reader);
  return async (editDraft) => {
    const [current = null] = await loadSavedRoutines(reader);
    const draft = editDraft(toRoutineDraft(baseline));
    await writeEdits(buildSaveEdits({ routineId: 'morning', draft, baseline, current }));
  };
}

const editRoutine = async (subject, editDraft) => (await openEditor(subject))(editDraft);
const editSteps = (update) => (draft) => ({ ...draft, steps: update(draft.steps) });
const editStep = (id, fields) =>
  editSteps((steps) => steps.map((step) => (step.id === id ? { ...step, ...fields } : step)));
const addWalk = editSteps((steps) =>
  appendStep(steps, { id: 'walk', title: 'Walk', time: '18:00' }),
);

async function loadOwnerDrafts() {
  await owner.sync.syncNow();
  return (await loadSavedRoutines(owner.reader)).map(toRoutineDraft);
}

async function loadChanges() {
  await owner.sync.syncNow();
  return loadRoutineChanges(owner.reader, { viewerId: owner.personId, since: 0 });
}

const listOwnerTitles = async () => (await loadOwnerDrafts())[0].steps.map(({ title }) => title);
const deleteRoutine = async ({ reader, writeEdits }) =>
  writeEdits(buildDeleteEdits((await loadSavedRoutines(reader))[0]));

describe('two editors', () => {
  test('edits to different steps are both kept, one of them made offline', async () => {
    await editRoutine(caregiver, editStep('breakfast', { title: 'Porridge' }));
    await editRoutine(
      owner,
      editSteps((steps) => steps.slice(1)),
    );
    expect(await listOwnerTitles()).toEqual(['Porridge', 'Brush teeth']);
  });

  test('saving an older draft keeps a step that was added meanwhile', async () => {
    const saveDraft = await openEditor(owner);
    await editRoutine(caregiver, addWalk);
    await owner.sync.syncNow();
    await saveDraft(editStep('breakfast', { title: 'Toast' }));
    expect(await listOwnerTitles()).toEqual(['Get dressed', 'Toast', 'Brush teeth', 'Walk']);
  });

  test('saving a routine that was deleted meanwhile restores all of it', async () => {
    const saveDraft = await openEditor(owner);
    await deleteRoutine(caregiver);
    await owner.sync.syncNow();
    await saveDraft(editStep('breakfast', { title: 'Toast' }));
    expect(await listOwnerTitles()).toEqual(['Get dressed', 'Toast', 'Brush teeth']);
  });
});

describe.each([
  ['an added step', () => editRoutine(caregiver, addWalk), 'Added: Walk · 18:00'],
  [
    'a removed step',
    () =>
      editRoutine(
        caregiver,
        editSteps((steps) => steps.slice(1)),
      ),
    'Removed: Get dressed · 08:00',
  ],
  [
    'a new time',
    () => editRoutine(caregiver, editStep('brush-teeth', { time: '10:45' })),
    'Brush teeth · Time: was 08:30, now 10:45',
  ],
  [
    'a new order',
    () =>
      editRoutine(
        caregiver,
        editSteps((steps) => swapSteps(steps, 0)),
      ),
    'The order of the steps changed.',
  ],
  [
    'new days',
    () => editRoutine(caregiver, (draft) => ({ ...draft, days: [1, 2, 3, 4, 5] })),
    'Days: was Every day, now Monday to Friday',
  ],
  ['a new routine', () => caregiver.writeEdits(buildRoutineEdits(LAUNDRY)), 'New routine'],
  ['a deleted routine', () => deleteRoutine(caregiver), 'Routine deleted'],
])("a caregiver's change: %s", (_name, makeChange, expectedLine) => {
  test('the owner reads what changed', async () => {
    await makeChange();
    const [change] = await loadChanges();
    const i18n = await loadI18n('en');
    const formatter = createFormatter(i18n, owner.device.system.getLocaleSettings());
    // ICU versions differ on whether a British hour has a leading zero.
    const lines = describeChange(change, i18n.t, { ...formatter, formatTime: (time) => time });
    expect(lines).toContain(expectedLine);
  });

  test('Undo restores the routines and is not offered again', async () => {
    const expectedDrafts = await loadOwnerDrafts();
    await makeChange();

    await owner.writeEdits((await loadChanges())[0].undoEdits);

    expect(await loadOwnerDrafts()).toEqual(expectedDrafts);
    expect((await loadChanges()).map(({ undoEdits }) => undoEdits)).toEqual([[]]);
  });
});

test("Undo keeps the owner's later edit of the same step", async () => {
  await editRoutine(caregiver, editStep('breakfast', { title: 'Porridge', time: '08:15' }));
  await owner.sync.syncNow();
  await editRoutine(owner, editStep('breakfast', { title: 'Toast' }));

  await owner.writeEdits((await loadChanges())[0].undoEdits);

  expect(await owner.reader.get('routineStep', 'breakfast')).toMatchObject({
    title: 'Toast',
    time: '08:10',
  });
});
