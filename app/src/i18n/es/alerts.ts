import type * as en from '../en/alerts';
import type { Translation } from '../translation';

export const alerts: Translation<typeof en.alerts> = {
  pressedAt: 'Hora de la alerta: {{time}}',
  needs: { textMe: 'Escríbeme', callMe: 'Llámame', comeHere: 'Ven aquí' },
  responses: {
    comingNow: 'Voy ahora',
    comingIn10: 'Llego en 10 minutos',
    comingIn30: 'Llego en 30 minutos',
    willText: 'Te voy a escribir',
    willCall: 'Te voy a llamar',
    cannotCome: 'Ahora no puedo ayudar',
  },
  states: {
    notSent: 'Aún sin enviar',
    sent: 'Enviada',
    sentUnreachable: 'Enviada. Solo la verá cuando abra Steady.',
    seen: 'Vista',
  },
  send: {
    button: 'Avisar a mis personas de apoyo',
    receivers: 'Llega a: {{names}}',
    noReceiver: 'Ninguna persona de apoyo recibe tus alertas',
    noReceiverHint: 'Puedes escribir o llamar a alguien.',
    openCircle: 'Elegir quién recibe alertas',
    sent: 'Tu alerta se envió',
    notReceived: 'Ninguna persona de apoyo recibió esta alerta',
    notSent: 'Tu alerta aún no se ha enviado',
    notStored:
      'Este dispositivo no pudo guardar la alerta. Si cierras Steady antes de que se envíe, no llegará.',
    notSentBecause: {
      sending: 'Steady la está enviando. Deja esta pantalla abierta.',
      offline:
        'No tienes conexión. Se enviará cuando te conectes. Deja esta pantalla abierta. Puedes escribir o llamar.',
      failed:
        'El servidor no responde. Steady lo sigue intentando. Deja esta pantalla abierta. Puedes escribir o llamar.',
      signedOut: 'Se enviará cuando vuelvas a iniciar sesión. Puedes escribir o llamar.',
    },
    queued: {
      sendAlert: 'Lo que necesitas aún no se ha enviado',
      resolveAlert: 'Tu alerta terminó en este dispositivo',
      hint: 'Quien la haya recibido lo sabrá cuando te conectes.',
    },
    need: '¿Qué necesitas? (opcional)',
    cancel: 'Cancelar alerta',
    resolve: 'Ya estoy bien',
    again: 'Avisar otra vez',
  },
  received: {
    title: '{{name}} necesita ayuda',
    resolved: '{{name}} ya está bien',
    ended: '{{name}} terminó esta alerta',
    open: 'Abrir alerta',
    answer: 'Responder',
    says: '{{name}} dice',
    yourAnswer: 'Envía una respuesta',
    answered: 'Respondiste: {{answer}}',
    late: 'Esta alerta llegó tarde',
    lateHint: 'No se pudo enviar al principio. Hora de llegada: {{time}}.',
    openPerson: 'Abrir el panel de {{name}}',
  },
  advice: {
    title: 'En sus propias palabras',
    whatHelps: 'Lo que ayuda',
    whatMakesItWorse: 'Lo que lo empeora',
    calmingStrategies: 'Lo que me calma',
    commNotes: 'Cómo me comunico',
    empty: 'No ha escrito qué le ayuda.',
  },
  reach: {
    title: 'Las alertas no te llegan con Steady cerrada',
    alertsOff: 'Las alertas de crisis están desactivadas en tus ajustes.',
    alertsOffFix: 'Activar las alertas',
    emailOff: 'Con el correo activado, recibes cada alerta por correo.',
    emailOffFix: 'Activar el correo',
    emailUnverified: 'Confirma tu dirección de correo. Así recibirás cada alerta por correo.',
    emailUnverifiedFix: 'Confirmar mi correo',
  },
  updates: {
    title: 'Novedades',
    period: '{{name}}, últimos 7 días',
    recent: 'Últimas novedades',
    showAll: 'Todas las novedades',
    empty: 'Sin novedades en los últimos 7 días',
    emptyHint: 'Aquí aparece lo que se comparte contigo.',
    steps_one: '{{done}} de {{count}} paso hecho',
    steps_other: '{{done}} de {{count}} pasos hechos',
    changed: 'Cambio de {{name}}',
    changePending:
      'Cambio de {{name}}. Los recordatorios cambiarán cuando su dispositivo se conecte',
    doses: { taken: 'Tomada', skipped: 'Omitida', unmarked: 'Sin marcar' },
    checkIn: 'Registro',
    crisis: 'Alerta',
    crisisOpen: 'Pidió ayuda',
    crisisResolved: 'Pidió ayuda y ya está bien',
    note: 'Nota de {{name}}',
  },
  notes: {
    title: 'Notas',
    between: 'Entre {{name}} y tú',
    field: 'Nota nueva',
    hint: 'Una nota no es una alerta. Si es urgente, llama o envía un mensaje.',
    send: 'Enviar nota',
    empty: 'Aún no hay notas',
    emptyHint: 'Las notas aparecen aquí y se guardan 90 días.',
  },
  openMessage: 'Abrir',
  doseWatch: 'Avisarme si una dosis queda sin marcar',
  doseWatchHint:
    'Alrededor de una hora después. Depende de tus ajustes de notificaciones y correo.',
};

export const alertsErrors: Translation<typeof en.alertsErrors> = {};
