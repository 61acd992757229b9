import type * as en from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof en.profile> = {
  title: 'Perfil',
  sharedTitle: 'Datos de apoyo',
  sharedSubtitle: 'En sus propias palabras. Puedes leerlo, pero no cambiarlo.',
  allOptional: 'Todo es opcional.',
  nothingAdded: 'Aún no hay nada.',
  save: 'Guardar datos',
  sections: {
    details: {
      title: 'Datos',
      empty: 'Añade tu nombre, cómo te comunicas y qué molesta a tus sentidos.',
      edit: 'Editar datos',
    },
    plan: {
      title: 'Plan de crisis',
      empty:
        'Escribe qué hacer en un momento difícil. Es más fácil escribirlo cuando estás en calma.',
      edit: 'Editar plan',
    },
    contacts: {
      title: 'Contactos de crisis',
      empty: 'Añade personas a quienes puedas escribir o llamar. No necesitan esta app.',
      edit: 'Editar contactos',
    },
  },
  fields: {
    preferredName: 'Mi nombre',
    pronouns: 'Pronombres',
    commNotes: 'Cómo me comunico',
    sensoryTriggers: 'Lo que molesta a mis sentidos',
    calmingStrategies: 'Lo que me calma',
    diagnoses: 'Diagnósticos',
    allergies: 'Alergias',
    contacts: 'A quién avisar',
    crisisPlan: 'Pasos',
    whatHelps: 'Lo que ayuda',
    whatMakesItWorse: 'Lo que lo empeora',
    warningSigns: 'Mis señales de alerta',
    selfHelp: 'Lo que puedo hacer por mi cuenta',
    peopleAndPlaces: 'Personas y lugares que me ayudan',
    peopleToAsk: 'A quién puedo pedir ayuda',
    professionals: 'Profesionales a quienes acudir',
    safeSurroundings: 'Cómo hacer que mi entorno sea seguro',
    helpMessage: 'Mensaje preparado',
  },
  hints: {
    preferredName: 'El nombre que quieres que usen.',
    pronouns: 'Por ejemplo: ella, él o elle.',
    commNotes: 'Por ejemplo: Hazme las preguntas de una en una.',
    sensoryTriggers: 'Por ejemplo: las luces fuertes.',
    calmingStrategies: 'Por ejemplo: mi manta con peso.',
    diagnoses: 'Tu tarjeta Sobre mí solo lo muestra si tú lo eliges.',
    allergies: 'Medicamentos, alimentos o materiales.',
    crisisPlan: '¿Qué haces primero en un momento difícil? Escribe una acción corta en cada paso.',
    whatHelps: '¿Qué pueden hacer otras personas? Por ejemplo: hablar bajo.',
    whatMakesItWorse: '¿Qué deben evitar otras personas? Por ejemplo: tocarme.',
    warningSigns:
      '¿Qué notas antes de una crisis? Puede ser un pensamiento, una emoción o algo en tu cuerpo.',
    selfHelp: '¿Qué te da seguridad sin ayuda de nadie?',
    peopleAndPlaces: '¿Adónde puedes ir, o con quién puedes estar, sin tener que explicar nada?',
    peopleToAsk: '¿A quién puedes decirle que no estás bien?',
    professionals: 'Por ejemplo: tu centro de salud o tu terapeuta, y su número.',
    safeSurroundings: '¿Qué puedes guardar, cerrar con llave o dar a otra persona?',
    helpMessage:
      'Este mensaje queda listo para enviar cuando tocas Escribir. Déjalo vacío para usar el mensaje estándar.',
  },
  aboutMe: {
    title: 'Sobre mí',
    show: 'Mostrar mi tarjeta Sobre mí',
    choose: 'Elegir qué mostrar',
    empty: 'Esta tarjeta está vacía',
    emptyHint:
      'Explica a otra persona cómo apoyarte. Muestra las partes de tu perfil que tú elijas.',
    needsAccount: 'Explica a otra persona cómo apoyarte. Necesitas una cuenta para completarla.',
    signIn: 'Iniciar sesión o crear una cuenta',
  },
};
