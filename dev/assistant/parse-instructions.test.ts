import { expect, test } from 'vitest';
import { parseInstructions } from './parse-instructions';
import { parseTypedList } from './parse-typed-list';

test.each([
  ['numbers', '1) Open the box\n2) Add 2.5 cups', ['Open the box', 'Add 2.5 cups']],
  [
    'named steps',
    'Paso 1: Abre la caja\nPASO 2 - Saca el cable',
    ['Abre la caja', 'Saca el cable'],
  ],
  [
    'numbers on their own lines',
    'Step 1\nOpen the box\nStep 2\nLift the lamp',
    ['Open the box', 'Lift the lamp'],
  ],
  ['misread bullets', 'e Open the box\n« Lift the lamp', ['Open the box', 'Lift the lamp']],
  ['a lost marker', '1. Open it\nLift it\n3. Plug it in', ['Open it', 'Lift it', 'Plug it in']],
  [
    'wrapped lines',
    '- Take the bus to\nKing Street\n- Wait for\n10 minutes',
    ['Take the bus to King Street', 'Wait for 10 minutes'],
  ],
  [
    'a hyphenated word',
    '- Open the dish-\nwasher\n- Empty it',
    ['Open the dishwasher', 'Empty it'],
  ],
  ['a timetable', '7:30 Breakfast\n8:00 Bus', ['7:30 Breakfast', '8:00 Bus']],
  [
    'a paragraph',
    'First, boil the water. When it boils, add\nthe rice. Do not stir.',
    ['First, boil the water', 'When it boils, add the rice', 'Do not stir'],
  ],
  [
    'ingredients',
    'Toast\n\nIngredients\n- Bread\n- Butter\n\n1. Heat the bread\n2. Spread the butter',
    ['Heat the bread', 'Spread the butter'],
  ],
  ['a footer', '1. Sign in\n2. Sit down\n\nPage 1 of 1', ['Sign in', 'Sit down']],
  [
    'prose with no instructions',
    'The library was quiet. It had three floors.\nMany people came.',
    [],
  ],
])('parses printed text with %s', (_name, text, expectedSteps) => {
  expect(parseInstructions(text).steps).toEqual(expectedSteps);
});

test('a title that starts with a verb is not a step', () => {
  expect(parseInstructions('Make tea\n1. Boil water\n2. Pour it')).toEqual({
    title: 'Make tea',
    steps: ['Boil water', 'Pour it'],
  });
});

test.each([
  ['Turn this into steps: shower, breakfast, bus', ['Shower', 'Breakfast', 'Bus']],
  ['wake up\nfeed the cat\ngo to work', ['Wake up', 'Feed the cat', 'Go to work']],
  ['shower\nbreakfast\nbus', ['Shower', 'Breakfast', 'Bus']],
  ['1. get up 2. wash 3. eat', ['Get up', 'Wash', 'Eat']],
  ['New plan:\nlibrary\nlunch', ['Library', 'Lunch']],
  ['buy salt and pepper, go home and cook', ['Buy salt and pepper', 'Go home', 'Cook']],
  [
    'abre la puerta, luego enciende la luz y cierra la puerta',
    ['Abre la puerta', 'Enciende la luz', 'Cierra la puerta'],
  ],
  ['Hello, I am tired, sad, and cold', []],
  ['I feel bad\nit is too loud\nI am tired', []],
])('parses the typed message %j', (message, expectedSteps) => {
  expect(parseTypedList(message).steps).toEqual(expectedSteps);
});
