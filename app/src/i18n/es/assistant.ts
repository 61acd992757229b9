import type * as en from '../en/assistant';
import type { Translation } from '../translation';

export const assistant: Translation<typeof en.assistant> = {
  name: 'Alba',
  disclaimer: 'Un programa, no un servicio médico',
  introduction: 'Soy un programa, no una persona.',
  abilities:
    'Puedo convertir una tarea o una foto en pasos, explicar una expresión o darte frases para hablar.',
  starters: {
    task: 'Ayúdame a lavar la ropa',
    idiom: '¿Qué significa «meter la pata»?',
    script: '¿Cómo digo que no?',
    overload: 'Tengo una sobrecarga',
    change: 'Mi plan cambió',
  },
  readyMessages: 'Mensajes preparados',
  sendSuggestion: 'Enviar: {{text}}',
  messageLabel: 'Mensaje para Alba',
  send: 'Enviar',
  call: 'Llamar',
  callAlba: 'Llamar a Alba',
  waiting: 'Alba está respondiendo…',
  you: 'Tú',
  remaining: 'Hoy te quedan {{remainingCount}} de {{limit}} mensajes',
  historyOffline: 'Puedes leer este chat. Alba necesita conexión para responder.',
  crisisTitle: 'Puedes pedir ayuda a una persona',
  crisisText: 'Aquí están tu plan, tus contactos y el número de emergencias. No se avisó a nadie.',
  getHelpNow: 'Pedir ayuda ahora',
  addAsRoutine: 'Añadir como pasos de rutina',
  saveAsCard: 'Guardar como tarjeta',
  saveAsCardNamed: 'Guardar como tarjeta: {{text}}',
  calm: {
    breathing: 'Abrir la respiración guiada',
    grounding: 'Abrir el ejercicio 5-4-3-2-1',
    timer: 'Abrir el tiempo en silencio',
  },
  options: 'Opciones',
  messageOptions: 'Opciones del mensaje',
  optionsNamed: 'Opciones: {{text}}',
  copy: 'Copiar',
  copied: 'Copiado.',
  deleteMessage: 'Borrar mensaje',
  messageDeleted: 'Mensaje borrado.',
  showEarlier: 'Ver mensajes anteriores',
  caption: { chat: '{{name}} · {{time}}', call: '{{name}} · llamada · {{time}}' },
  notAnswered: 'Tu mensaje aún no tiene respuesta. No se perdió.',
  notSentOverQuota:
    'Este mensaje no se envió porque hoy no te quedan mensajes. La ayuda siempre es gratis.',
  menu: 'Menú',
  chatMenu: 'Menú del chat',
  history: 'Historial',
  historyHint:
    'Ningún permiso deja que una persona de apoyo lea este chat. Al borrarlo se borran también sus fotos y el texto de las llamadas, en todos tus dispositivos.',
  deleteChat: 'Borrar todos los mensajes',
  chatDeleted: 'Se borraron todos los mensajes.',
  photo: {
    label: 'Foto',
    attach: 'Adjuntar una foto',
    hint: 'Alba lee texto impreso. Pon la hoja plana y con buena luz.',
    camera: 'Usar la cámara',
    attached: 'Foto adjunta',
    remove: 'Quitar foto',
    denied: 'Steady no tiene permiso para usar la cámara',
    deniedHint:
      'Permite la cámara en los ajustes del dispositivo o del navegador, o elige una foto.',
    unavailable: 'La cámara no se encendió',
    unavailableHint: 'Cierra otras apps que la usen, o elige una foto.',
  },
};

export const assistantErrors: Translation<typeof en.assistantErrors> = {
  assistantUnavailable: 'El asistente no está disponible, inténtalo de nuevo',
  quotaExhausted: 'Hoy no te quedan mensajes gratis.',
  callNeedsPlan: 'Para llamar necesitas Premium o Familia.',
};
