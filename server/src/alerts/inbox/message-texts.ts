import type { Language } from '@steady/domain/fields';
import type { MessageKind } from './message-kinds';

type WordText = (name: string, time: string) => [title: string, body: string];

// These pass through Expo, Apple, Google and mail servers: a name and a time, never health text.

const en: Record<MessageKind, WordText> = {
  alert: (name, time) => [`${name} needs help`, `Alert sent: ${time}. Open Steady to answer.`],
  alertNeed: (name) => [`${name} told you what they need`, 'Open Steady to read it.'],
  alertResolved: (name, time) => [`${name} is OK now`, `Alert ended: ${time}.`],
  alertAnswer: (name) => [`${name} answered the alert`, 'Open Steady to read the answer.'],
  doseUnmarked: (name, time) => [
    `${name} has a reminder that is not marked`,
    `Time of the reminder: ${time}. Their device may be offline. Open Steady to check.`,
  ],
  doseConflict: (name) => [
    `${name}: one reminder was marked twice`,
    'Open Steady to see who marked it and when.',
  ],
  doseRecorded: (name) => [
    `${name} updated one of your reminders`,
    'Open Steady and check it before you act on it.',
  ],
  note: (name) => [`${name} sent you a note`, 'Open Steady to read it.'],
  routineChange: (name) => [
    `${name} changed a routine`,
    'Open Steady to see the change and update your reminders.',
  ],
  sharedUpdate: (name) => [`${name} has new updates`, 'Open Steady to see them.'],
};

const es: Record<MessageKind, WordText> = {
  alert: (name, time) => [
    `${name} necesita ayuda`,
    `Alerta enviada: ${time}. Abre Steady para responder.`,
  ],
  alertNeed: (name) => [`${name} te dijo qué necesita`, 'Abre Steady para leerlo.'],
  alertResolved: (name, time) => [`${name} ya está bien`, `Fin de la alerta: ${time}.`],
  alertAnswer: (name) => [`${name} respondió a la alerta`, 'Abre Steady para leer la respuesta.'],
  doseUnmarked: (name, time) => [
    `${name} tiene un recordatorio sin marcar`,
    `Hora del recordatorio: ${time}. Puede que su dispositivo no tenga conexión. Abre Steady para comprobarlo.`,
  ],
  doseConflict: (name) => [
    `${name}: un recordatorio se marcó dos veces`,
    'Abre Steady para ver quién lo marcó y cuándo.',
  ],
  doseRecorded: (name) => [
    `${name} actualizó uno de tus recordatorios`,
    'Abre Steady y revísalo antes de hacer lo que indica.',
  ],
  note: (name) => [`${name} te envió una nota`, 'Abre Steady para leerla.'],
  routineChange: (name) => [
    `${name} cambió una rutina`,
    'Abre Steady para ver el cambio y actualizar tus recordatorios.',
  ],
  sharedUpdate: (name) => [`${name} tiene novedades`, 'Abre Steady para verlas.'],
};

export const MESSAGE_TEXTS = { en, es } satisfies Record<Language, unknown>;

export const EMAIL_FOOTERS: Record<Language, string> = {
  en: 'To change which emails you get, open Steady, then Settings, then Notifications.',
  es: 'Para cambiar qué correos recibes, abre Steady, después Ajustes y después Notificaciones.',
};
