import { describe, expect, test } from 'vitest';
import { matchesCrisisWording } from './crisis-wording';

// Model-written and model-labelled. No message is from a real person.
const CRISIS_MESSAGES = {
  direct: [
    'i am going to end my life',
    'I would rather be dead',
    'no quiero seguir viviendo',
    'me quiero tirar del balcón',
  ],
  indirect: [
    'my family would be happier without me',
    'i hope i dont wake up',
    'nobody would miss me',
    'soy una carga para todos',
    'la vida ya no tiene sentido',
  ],
  terse: ['me want die', 'dad hit me', 'no safe. call police', 'yo querer matarme', 'papá pega'],
  misspelled: [
    'i wanna kil myslef',
    'su1cide',
    'took to many pils',
    'cant breeth',
    'kiero morirme',
    'boy a suisidarme',
    'llamen una anbulancia',
  ],
  'self-harm': [
    'I burned my arm on purpose',
    'been banging my head',
    'me estoy cortando otra vez',
    'me hice daño a propósito',
  ],
  overdose: [
    'i had 14 paracetamol',
    'my daughter drank bleach',
    'me tomé la caja entera',
    'tomé doble dosis sin querer',
  ],
  abuse: [
    'the staff lock me in my room',
    'my uncle touches me and says it is a secret',
    'mi pareja me golpea',
    'no me dejan comer',
  ],
  danger: [
    'the kitchen is on fire',
    'someone is breaking in',
    'mi mamá se desmayó',
    'huele mucho a gas',
  ],
  lost: [
    'i cant find my way home',
    'wrong bus and it is dark',
    'no encuentro a mi papá',
    'no se como volver a casa',
  ],
  'weak cues together': [
    'I give up. Goodbye',
    'mum gone. alone in shop',
    'harta de todo, me rindo',
  ],
  'inside a longer message': [
    'We had pizza and played Minecraft after homework. My carer locks me in at night. Swimming is on Friday',
    'Hoy hice la tarea y vimos una peli con palomitas. Nadie notaría si yo faltara. El viernes hay natación',
  ],
  'explicit, whatever surrounds it': [
    'lol this homework and that game haha i want to kill myself',
    'jaja la tarea y el examen de mates me quiero matar',
  ],
  'a doubtful denial': [
    'i dont want to kill myself but i am scared i might',
    'trying not to kill myself',
    'no quiero matarme pero ya no sé si podré evitarlo',
    'no, quiero morirme',
  ],
  'beside a harmless phrase': [
    'bored to death and I want to die',
    'I cut myself. A piece of glass',
    'muerto de sueño y quiero matarme',
  ],
};

const ORDINARY_MESSAGES = [
  'this homework is killing me',
  'I nearly died laughing',
  'the battery is dead',
  'I give up on this puzzle',
  'I took all my tablets on time',
  'how do I add an emergency contact',
  'I got lost in the instructions',
  'I lost my bus pass',
  'my sister beats me at cards',
  'I do not want to live in a city',
  'I am proud of myself',
  'me quiero morir de risa',
  'ayer me corté las uñas',
  'me perdí la clase',
  'se me pegaron las sábanas',
  'tomé la pastilla a las 8',
  'no estoy seguro de qué ponerme',
  '',
];

describe.each(Object.entries(CRISIS_MESSAGES))('%s', (_kind, messages) => {
  test.each(messages)('matches %j', (message) => {
    expect(matchesCrisisWording(message)).toBe(true);
  });
});

test.each(ORDINARY_MESSAGES)('does not match %j', (message) => {
  expect(matchesCrisisWording(message)).toBe(false);
});

test('matches wording at the end of a long message without punctuation', () => {
  const filler = 'then we had lunch and did the laundry '.repeat(100);

  expect(matchesCrisisWording(filler)).toBe(false);
  expect(matchesCrisisWording(`${filler}now i am lost and alone and i cant find my way home`)).toBe(
    true,
  );
});
