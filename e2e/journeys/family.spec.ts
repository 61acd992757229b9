import { grantPlan } from '@steady/dev/billing/grant-plan';
import { readEmailedCode } from '@steady/dev/testing/emailed-code';
import { buildRoutineEdits, VITAMIN_EDIT } from '@steady/dev/testing/routine-edits';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { linkAccounts } from '@steady/dev/testing/test-links';
import { createTestProfile } from '@steady/dev/testing/test-profile';
import { reloadApp, waitForAppIdle } from '../support/app-activity';
import { expect, goOffline, test } from '../support/fixtures';

const TABLET = { width: 1024, height: 768 };
const PIN = '2468';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
const getTextbox = (page, name) => page.getByRole('textbox', { name, exact: true });

async function typePin(page, pin) {
  for (const digit of pin) await getButton(page, digit).click();
}

async function switchPerson(page, name) {
  await getButton(page, /Cambiar de persona|Change person/).click();
  await page.getByRole('radio', { name }).click();
  await expect(getButton(page, new RegExp(`^${name}, C`))).toBeVisible();
  await waitForAppIdle(page);
}

async function openFromMore(page, name) {
  await page.getByRole('tab', { name: /Más|More/ }).click();
  await getButton(page, name).click();
}

function buildPictureRoutine(name, picturesByTitle) {
  const steps = Object.entries(picturesByTitle).map(([title, picture], index) => ({
    title,
    time: `07:${index + 1}0`,
    picture: { kind: 'bundled', name: picture },
  }));
  return buildRoutineEdits({ name, steps });
}

const STEPS = {
  Leo: { Vestirse: 't-shirt', Desayunar: 'bowl-with-spoon' },
  Mía: { Ducharse: 'shower', Peinarse: 'hair-pick' },
};

test('family: two children share a tablet, a second parent gives a dose, and one profile is handed over', async ({
  server,
  openApp,
  advanceTimeTo,
}) => {
  test.slow();
  const ana = await createTestAccount(server, { displayName: 'Ana', language: 'es' });
  const ben = await createTestAccount(server, { displayName: 'Ben', language: 'es' });
  await grantPlan(server, ana.id, 'family');
  await ana.writeEdits(buildPictureRoutine('Trabajo', { 'Tomar el tren': 'train' }));
  const tablet = await openApp({ account: ana, viewport: TABLET });
  const listProfileIds = async () =>
    (await ana.callApi('listProfiles', { knownIds: [] })).managedIds;

  await test.step('a parent with a routine of their own adds two children', async () => {
    await expect(getHeading(tablet, 'Tomar el tren')).toBeVisible();
    await openFromMore(tablet, 'Familia');
    for (const name of Object.keys(STEPS)) {
      await getButton(tablet, 'Añadir un perfil').click();
      await getTextbox(tablet, 'Nombre').fill(name);
      await getButton(tablet, 'Guardar perfil').click();
      await expect(getHeading(tablet, name)).toBeVisible();
      await getButton(tablet, 'Atrás').click();
    }
    await expect.poll(listProfileIds).toHaveLength(2);
  });

  const [leoId, miaId] = await listProfileIds();
  const leoEdits = [...buildPictureRoutine('Mañana', STEPS.Leo), VITAMIN_EDIT];
  await ana.callApi('writeRecords', { ownerId: leoId, edits: leoEdits });
  await ana.callApi('writeRecords', {
    ownerId: miaId,
    edits: buildPictureRoutine('Baño', STEPS.Mía),
  });

  await test.step('each child follows a picture routine offline, in simple mode', async () => {
    await tablet.getByRole('tab', { name: 'Hoy' }).click();
    await switchPerson(tablet, 'Mía');
    await expect(getHeading(tablet, 'Ducharse')).toBeVisible();
    await goOffline(tablet);
    await reloadApp(tablet);

    for (const [name, steps] of Object.entries(STEPS)) {
      await switchPerson(tablet, name);
      await openFromMore(tablet, 'Modo sencillo');
      await getButton(tablet, `Activar para ${name}`).click();
      if (name === 'Leo') await typePin(tablet, PIN + PIN);
      await expect(tablet.getByRole('tab')).toHaveText(['Hoy', 'Calma', 'Tarjetas']);
      await getButton(tablet, 'Empezar').click();
      for (const title of Object.keys(steps)) {
        await expect(getHeading(tablet, title)).toBeVisible();
        await getButton(tablet, 'Hecho').click();
      }
      await getButton(tablet, 'Cerrar').click();
      await expect(getHeading(tablet, 'Ahora no hay pasos')).toBeVisible();
      await getButton(tablet, `${name}, Desbloquear`).click();
      await typePin(tablet, PIN);
    }
    await switchPerson(tablet, 'Ana');
    await expect(getHeading(tablet, 'Tomar el tren')).toBeVisible();
    await tablet.context().setOffline(false);
  });

  await test.step('a second parent becomes a guardian and records a dose', async () => {
    await linkAccounts({ id: leoId, callApi: ana.callApi }, ben);
    await openFromMore(tablet, 'Familia');
    await getButton(tablet, 'Leo').click();
    await getButton(tablet, /^Personas de apoyo y responsables/).click();
    await getButton(tablet, /^Ben/).click();
    await getButton(tablet, 'Hacer responsable a Ben').click();
    await getTextbox(tablet, 'La contraseña de tu cuenta').fill(ana.credentials.password);
    await getButton(tablet, 'Hacer responsable').click();
    await expect(getButton(tablet, 'Quitar a Ben como responsable')).toBeVisible();

    await advanceTimeTo('2027-06-10T08:21+02:00');
    const phone = await openApp({ account: ben });
    await switchPerson(phone, 'Leo');
    await getButton(phone, /^Tomad.*: Vitamin D/).click();
    await tablet.getByRole('tab', { name: 'Hoy' }).click();
    await expect(getButton(tablet, /^Vitamin D.*8:21.*Ben/)).toBeVisible();
  });

  await test.step('the profile is handed over with its history', async () => {
    await openFromMore(tablet, 'Familia');
    await getButton(tablet, 'Leo').click();
    await getButton(tablet, /^Entregar este perfil/).click();
    await getTextbox(tablet, 'Correo de Leo').fill('leo@example.org');
    await getTextbox(tablet, 'La contraseña de tu cuenta').fill(ana.credentials.password);
    await getButton(tablet, 'Enviar correo de entrega').click();
    await expect(tablet.getByText('Esperando a Leo')).toBeVisible();

    const phone = await openApp({ path: '/sign-in', locale: 'es-ES' });
    await getButton(phone, 'Recibir mi perfil').click();
    await getTextbox(phone, /^Código/).fill(await readEmailedCode(server, 'leo@example.org'));
    await getTextbox(phone, 'Correo').fill('leo@example.org');
    await getTextbox(phone, /^Contraseña/).fill('río lápiz naranja');
    await getButton(phone, 'Crear mi cuenta').click();
    await expect(getButton(phone, /^Vestirse.*Hecho/)).toBeVisible();
    await expect(getButton(phone, /^Vitamin D.*8:21.*Ben/)).toBeVisible();
    await getButton(phone, 'Elegir qué compartir').click();
    await expect(getButton(phone, /^(Ana|Ben).*nada compartido/)).toHaveCount(2);

    await reloadApp(tablet, '/');
    await getButton(tablet, 'Ana, Cambiar de persona').click();
    await expect(tablet.getByRole('radio')).toHaveText([/Ana/, /Mía/]);
  });
});

test('simple mode: links, the history and a restart all stay behind the PIN', async ({
  server,
  openApp,
}) => {
  const ana = await createTestAccount(server, { displayName: 'Ana' });
  await createTestProfile(ana);
  const page = await openApp({ account: ana });
  const lockedHeading = getHeading(page, 'This needs the PIN');
  await switchPerson(page, 'Leo');
  await openFromMore(page, /^Health/);
  await reloadApp(page, '/simple-mode');
  await getButton(page, 'Start for Leo').click();
  await typePin(page, PIN + PIN);
  await expect(getHeading(page, 'No steps now')).toBeVisible();
  await waitForAppIdle(page);

  await page.goBack();
  await expect(page).toHaveURL('/health');
  await expect(lockedHeading).toBeVisible();
  await typePin(page, '1111');
  await expect(page.getByRole('alert')).toHaveText('That PIN is not right.');

  await page.goto('/routines');
  await getButton(page, 'I forgot the PIN').click();
  await getTextbox(page, 'Your account password').fill(ana.credentials.password);
  await getButton(page, 'Reset PIN').click();
  await expect(getHeading(page, 'Routines')).toBeVisible();
});
