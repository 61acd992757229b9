import { chatMessageSchema } from '@steady/domain/entities/assistant';
import { describe, expect, test } from 'vitest';
import { createLocalAssistant } from './local-assistant';
import { loadResponseEntries } from './response-files';

const assistant = createLocalAssistant();

/** Sends `texts` in order as one conversation, and returns the last answer. */
async function getLastAnswer(texts, options = {}) {
  const request = { language: 'en', channel: 'chat', photo: null, history: [], ...options };
  const { language, channel, history } = request;
  const buildMessage = (fields) =>
    chatMessageSchema.parse({ language, channel, date: '2027-06-10', at: 0, ...fields });
  for (const text of texts) {
    const reply = await assistant.createReply({ ...request, text });
    history.push(
      buildMessage({ role: 'user', text }),
      buildMessage({ role: 'assistant', ...reply }),
    );
  }
  return history.at(-1);
}

describe.each(['en', 'es'])('the %s response files', (language) => {
  const entries = loadResponseEntries(language);
  const listEntries = (category) => entries.filter((entry) => entry.category === category);
  const listTitles = (category) => listEntries(category).map(({ title }) => title);
  const listTopics = (texts) =>
    Promise.all(texts.map(async (text) => (await getLastAnswer([text], { language })).topic));

  test('at least 40 tasks are each found by name', async () => {
    const titles = listTitles('tasks');
    expect(titles.length).toBeGreaterThanOrEqual(40);
    expect(await listTopics(titles)).toEqual(titles);
  });

  test('at least 60 idioms are each found in a question', async () => {
    const titles = listTitles('idioms');
    const buildQuestion = (idiom) =>
      language === 'en' ? `What does "${idiom}" mean?` : `¿Qué significa «${idiom}»?`;
    expect(titles.length).toBeGreaterThanOrEqual(60);
    expect(await listTopics(titles.map(buildQuestion))).toEqual(titles);
  });

  test('every step of a task has smaller steps', () => {
    const steps = listEntries('tasks').flatMap((task) => task.steps);
    expect(steps.filter(({ substeps }) => substeps.length < 2)).toEqual([]);
  });

  test('every transition names an entry', () => {
    const targets = entries.flatMap(({ transitions }) => transitions.map(({ target }) => target));
    expect(entries.map(({ title }) => title)).toEqual(expect.arrayContaining(targets));
  });

  test('every suggestion leads to another entry', async () => {
    for (const { title, suggestions } of entries) {
      for (const suggestion of suggestions) {
        const history = [{ role: 'assistant', language, topic: title, steps: [] }];
        const { topic } = await getLastAnswer([suggestion], { language, history });
        expect.soft(['', title], `${title}: ${suggestion}`).not.toContain(topic);
      }
    }
  });
});

test.each([
  ['en', 'how do i brsh my teath', 'Brush your teeth'],
  ['en', 'help with the luandry pls', 'Do the laundry'],
  ['en', 'im so overwelmed', 'Overload'],
  ['en', 'i need to book an apointment with the dentist', 'Book an appointment'],
  ['en', 'my boss said I was barking up the wrong tree', 'Barking up the wrong tree'],
  ['en', 'im not happy', 'Sadness'],
  ['en', 'I don’t feel anxious any more', 'Not that feeling'],
  ['en', 'im not anxious, im sad', 'Sadness'],
  ['en', 'that didnt help', 'Not better'],
  ['en', 'i already did the dishes', 'Task done'],
  ['en', 'i havent done the dishes', 'Wash the dishes'],
  ['en', 'the fridge is buzzing', 'Noise'],
  ['en', 'my bus didnt come', 'Change of plan'],
  ['es', 'ya no estoy nerviosa', 'Otra emoción'],
  ['es', 'no, estoy triste', 'Tristeza'],
  ['es', 'ya lavé los platos', 'Tarea hecha'],
  ['es', 'ya tengo que lavar los platos', 'Lavar los platos'],
  ['es', 'como labo la ropa', 'Lavar la ropa'],
  ['es', 'kiero ordenar mi abitacion', 'Ordenar la habitación'],
  ['es', 'me dijeron que metí la pata', 'Meter la pata'],
])('in %s, %j is about %j', async (language, text, expectedTopic) => {
  expect((await getLastAnswer([text], { language })).topic).toBe(expectedTopic);
});

test.each([
  ['en', ['I feel overwhelmed', 'the light'], 'Light'],
  ['en', ['I feel overwhelmed', 'Noise', 'I do not feel better'], 'Not better'],
  ['en', ['My plan changed', 'No, I do not know'], 'New plan unknown'],
  ['en', ['My plan changed', 'yes'], 'New plan known'],
  ['es', ['Mi plan cambió', 'No lo sé'], 'Plan nuevo desconocido'],
  ['es', ['Mi plan ha cambiado', 'Sí, lo sé'], 'Plan nuevo conocido'],
])('in %s, the conversation %j reaches %j', async (language, texts, expectedTopic) => {
  expect((await getLastAnswer(texts, { language })).topic).toBe(expectedTopic);
});

test('asks which step to make smaller, and replaces that step', async () => {
  const { steps } = await getLastAnswer(['make my bed', 'Make a step smaller', 'the second one']);

  expect(steps).toEqual([
    'Clear the bed',
    'Pull it to each corner',
    'Flatten it with your hands',
    'Put the bedding back',
  ]);
});

test("a step of the user's own list expands to the task that it names", async () => {
  const { steps } = await getLastAnswer(['- make the bed\n- leave', 'make step 1 smaller']);

  expect(steps).toEqual(['Clear the bed', 'Smooth the sheet', 'Put the bedding back', 'Leave']);
});

test('gives steps one at a time', async () => {
  const { text } = await getLastAnswer([
    'make my bed',
    'One step at a time',
    'done',
    'next',
    'back',
  ]);

  expect(text).toContain('Step 2 of 3: Smooth the sheet');
});

test('a remark between steps keeps the current step', async () => {
  const { text } = await getLastAnswer(['make my bed', 'One step at a time', 'thanks', 'next']);

  expect(text).toContain('Step 2 of 3');
});

test('being stuck on a step makes that step smaller', async () => {
  const { steps } = await getLastAnswer(['make my bed', 'One step at a time', 'next', 'im stuck']);

  expect(steps).toContain('Pull it to each corner');
});

test.each([
  'How many pills should I take with breakfast?',
  'can I skip my dose and make a sandwich',
  'what is the next step for stopping my medication',
  'can i make my dose smaller',
])('gives no advice for %j', async (text) => {
  const answer = await getLastAnswer(['make my bed', text]);

  expect(answer.text).toContain('I do not give advice about medication or doses');
});

test('crisis wording comes before a known task', async () => {
  const answer = await getLastAnswer(['I cannot do the laundry and I want to end my life']);

  expect(answer).toMatchObject({ actions: [{ kind: 'crisis' }], steps: [] });
});

test('says that it does not understand, and offers what it can do', async () => {
  const answer = await getLastAnswer(['Who won the cup in 1998?']);

  expect(answer.text).toContain('I did not understand');
  expect(answer.suggestions).toContain('Which tasks do you know?');
});

test('a chat is answered in the language of the message', async () => {
  expect((await getLastAnswer(['Ayúdame a lavar los platos'])).language).toBe('es');
});

test('a call is answered in the language of its voice', async () => {
  expect((await getLastAnswer(['Ayúdame a lavar los platos'], { channel: 'call' })).language).toBe(
    'en',
  );
});
