import type { englishPhrases } from '../en/phrases';

export const spanishPhrases: typeof englishPhrases = {
  inflection:
    /i?([aei]r(me|te|se|l[aoe])?|ando|iendo|[ai]d[ao]s?|[ae](te|me|n)|aron|ieron|aste|iste|i|[aeo]s?)$/,
  uninflectedWords: ['como', 'para', 'sobre', 'plata', 'media', 'caso', 'plano', 'dio'],
  baseForms: new Map(
    Object.entries({
      hago: 'hacer',
      hizo: 'hacer',
      pido: 'pedir',
      pongo: 'poner',
      puso: 'poner',
      puse: 'poner',
      cuesta: 'costar',
      llueve: 'llover',
      friego: 'fregar',
    }),
  ),
  fillerWords: ['porfa', 'por', 'favor', 'alba', 'pues'],
  numberWords: [
    'uno primer primero',
    'dos segundo',
    'tres tercer tercero',
    'cuatro cuarto',
    'cinco quinto',
    'seis sexto',
    'siete séptimo',
    'ocho octavo',
    'nueve noveno',
    'diez décimo',
  ],
  lastWord: 'ultimo',
  commands: {
    expand: [
      'más pequeño',
      'más fácil',
      'más simple',
      'más sencillo',
      'divide paso',
      '=divídelo',
      'más detalle',
      'muy difícil',
      'explica paso',
      'cómo hago paso',
      'ayuda paso',
      'no entiendo paso',
    ],
    start: [
      'un paso cada vez',
      'uno a uno',
      'de uno en uno',
      '=paso a paso',
      '=empezar',
      '=empecemos',
      '=guíame',
    ],
    next: [
      '=siguiente',
      'siguiente paso',
      'qué sigue',
      '=hecho',
      '=listo',
      '=ya',
      '=ya está',
      '=terminé',
      '=y ahora qué',
    ],
    previous: ['=atrás', 'anterior', 'paso de antes'],
    show: ['paso'],
    repeat: ['=repite', '=repítelo', '=repite eso', '=otra vez', 'dilo otra vez', 'puedes repetir'],
  },

  crisis: [
    'Esto parece serio, y mereces la ayuda de una persona.',
    'Si hay peligro para ti o para otra persona, llama ahora a tu número de emergencias.',
    'Pulsa «Pedir ayuda ahora» para ver ese número, tu plan y tus contactos. Puedes escribir a tus contactos si te cuesta hablar.',
    'Soy un programa. No puedo llamar a nadie y no he avisado a nadie.',
  ].join('\n'),
  notUnderstood: [
    'No lo he entendido. Solo conozco algunos temas.',
    'Puedo dividir una tarea en pasos, leer una lista o una foto, explicar una expresión, darte frases para una conversación o ayudarte con una sobrecarga.',
  ].join('\n'),
  starterSuggestions: ['¿Qué tareas conoces?', '¿Qué puedo decir?', 'Tengo una sobrecarga'],
  listSuggestions: ['Haz un paso más pequeño', 'Un paso cada vez'],
  stepSuggestions: ['Siguiente paso', 'Hazlo más pequeño'],
  listSteps: 'Aquí tienes tu lista en pasos.',
  photoSteps: 'He leído estos pasos en tu foto. Puedo leer mal, así que revísalos.',
  photoWithoutSteps: 'No he encontrado pasos en esta foto. Este es el texto que he leído:',
  photoUnreadable: [
    'No he podido leer esta foto.',
    'Leo texto impreso. Casi nunca puedo leer texto escrito a mano.',
    'Haz la foto más cerca y con más luz, o escribe el texto.',
  ].join('\n'),
  medicationInList: 'No compruebo las dosis. Sigue la etiqueta o pregunta en tu farmacia.',
  stepsFinished: 'Ese era el último paso. Has terminado.',

  introduceTask: (title) => `${title}: estos son los pasos.`,
  explainIdiom: (idiom, meaning) => `«${idiom}» no suele ser literal.\nSignifica: ${meaning}`,
  askWhichStep: (stepCount) => `¿Qué paso? Dime un número del 1 al ${stepCount}.`,
  describeExpansion: (first, last) =>
    `He dividido el paso ${first}. Ahora va del ${first} al ${last}.`,
  describeSmallestStep: (step) =>
    `No conozco una versión más pequeña de «${step}».\nPuedes preparar lo que necesitas y hacerlo solo durante un minuto.`,
  describeStep: (stepNumber, stepCount, step) =>
    `Paso ${stepNumber} de ${stepCount}: ${step}.\nDime «siguiente» cuando quieras seguir.`,
  describeListLimit: (maxCount) =>
    `Esta lista es demasiado larga para mí. Envía hasta ${maxCount} pasos cada vez.`,
};
