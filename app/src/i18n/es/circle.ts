import type * as en from '../en/circle';
import type { Translation } from '../translation';

export const circle: Translation<typeof en.circle> = {
  title: 'Círculo',
  unknownPerson: 'una persona de apoyo',
  preview: 'Esto es lo que ve {{name}}. Aquí no puedes cambiar nada.',
  notLinked: {
    title: 'No tienes un vínculo con esta persona',
    text: 'Para crear un vínculo hace falta un código de invitación nuevo.',
  },
  age: {
    justNow: 'ahora mismo',
    minutes_one: 'hace {{count}} minuto',
    minutes_other: 'hace {{count}} minutos',
    today: 'hoy, {{time}}',
    yesterday: 'ayer, {{time}}',
  },
  caregivers: {
    title: 'Personas que me apoyan',
    emptyTitle: 'Aún no tienes personas de apoyo',
    emptyText: 'Invita a alguien de confianza. Tú eliges qué ve y puedes parar cuando quieras.',
    linked: 'Vínculo activo',
    guardian: 'Responsable del perfil',
    permissionCount_zero: 'nada compartido',
    permissionCount_one: '{{count}} permiso',
    permissionCount_other: '{{count}} permisos',
  },
  people: {
    title: 'Personas a las que apoyo',
    emptyTitle: 'Aún no hay vínculos',
    emptyText: 'Pide a la persona a la que apoyas que abra Círculo y cree un código de invitación.',
    search: 'Buscar a una persona',
    noMatch: 'Nadie tiene ese nombre. Revisa cómo está escrito.',
    lastNews: 'Últimas noticias: {{age}}',
    waiting: 'Esperando respuesta',
    sent: 'Solicitud enviada: {{age}}',
    withdraw: 'Cancelar solicitud',
  },
  invite: {
    title: 'Invitar a una persona de apoyo',
    stepsTitle: 'Qué va a pasar',
    steps: {
      give: 'Das un código a alguien de confianza.',
      enter: 'Esa persona escribe el código en Steady, en Círculo.',
      choose: 'Aceptas su solicitud y eliges qué ve.',
    },
    nothingYet: 'No ve nada hasta que aceptes.',
    create: 'Crear código de invitación',
    code: 'Tu código de invitación',
    validUntil: 'Sirve una vez, hasta el {{time}}.',
    copy: 'Copiar código',
    copied: 'Código copiado.',
    cancel: 'Cancelar este código',
    canceled: 'El código ya no sirve.',
  },
  join: {
    title: 'Escribir un código',
    explanation: 'La persona a la que apoyas crea el código. Esa persona elige qué puedes ver.',
    code: 'Código de invitación',
    codeHint: '6 letras y números',
    codeFormat:
      'Un código tiene 6 letras y números, sin la letra U. Revísalo y escríbelo otra vez.',
    send: 'Enviar solicitud',
    sent: 'Solicitud enviada. Verás a la persona en Círculo cuando acepte.',
  },
  request: {
    title: '{{name}} quiere apoyarte',
    open: 'Ver solicitud',
    later: 'Más tarde',
    checkIdentity: 'Acepta solo si le diste tu código a esta persona.',
    unverifiedEmail: 'No ha confirmado esta dirección de correo.',
    choose: 'Marca lo que {{name}} puede hacer. Puedes cambiarlo cuando quieras.',
    accept: 'Aceptar',
    accepted: '{{name}} ya está en tu círculo.',
    decline: 'Rechazar',
    fullText: 'La solicitud sigue aquí. Añade una plaza o desvincula a otra persona de apoyo.',
    addSeat: 'Añadir una plaza',
  },
  permissionGroups: {
    help: 'Cuando necesito ayuda',
    routines: 'Rutinas',
    health: 'Salud',
    day: 'Mi día',
  },
  permissions: {
    routinesView: { label: 'Ver mis rutinas', hint: 'Mis pasos y cuáles hice.' },
    routinesEdit: { label: 'Cambiar mis rutinas', hint: 'Veo cada cambio y puedo deshacerlo.' },
    health: {
      label: 'Ver mis datos de salud',
      hint: 'Citas, medicamentos, dosis y mi registro diario.',
    },
    recordDoses: { label: 'Marcar una dosis como dada', hint: 'Veo quién la marcó y cuándo.' },
    emotions: {
      label: 'Ver mis emociones',
      hint: 'Registros, detonantes, conductas y cómo me siento después de calmarme.',
    },
    activity: {
      label: 'Ver mi actividad',
      hint: 'Cuántas veces uso la app cada día. Nunca lo que escribo.',
    },
    location: {
      label: 'Ver mi ubicación',
      hint: 'Solo si activo el historial de ubicación. Los últimos 7 días, y nada de antes de dar el permiso.',
    },
    crisisAlerts: {
      label: 'Recibir mis alertas de crisis',
      hint: 'Cuando aviso a mis personas de apoyo.',
    },
    supportDetails: {
      label: 'Ver mis datos de apoyo',
      hint: 'Mi perfil, diagnósticos, alergias, plan de crisis y contactos.',
    },
  },
  neverShared: {
    title: 'Nunca se comparte',
    text: 'Tus chats, tus llamadas, tus tarjetas y todo lo marcado como «Solo yo».',
  },
  topics: {
    routinesView: 'Rutinas',
    health: 'Salud',
    emotions: 'Emociones',
    activity: 'Actividad',
    location: 'Ubicación',
    supportDetails: 'Datos de apoyo',
  },
  link: {
    allowed: 'Qué puede hacer {{name}}',
    nothingAllowed: '{{name}} solo ve tu nombre y las notas que le envías o te envía.',
    guardian: '{{name}} gestiona este perfil y puede ver y cambiar todo lo que contiene.',
    change: 'Cambiar permisos',
    save: 'Guardar permisos',
    saved: 'Permisos guardados.',
    noNotification: '{{name}} no recibe ningún aviso cuando compartes menos.',
    seeAs: 'Ver lo que ve {{name}}',
    lastLooked: 'Cuándo miró {{name}} por última vez',
    notLooked: '{{name}} aún no ha mirado nada.',
    looked: 'Última vez: {{age}}',
  },
  unlink: {
    action: 'Desvincular a {{name}}',
    title: '¿Desvincular a {{name}}?',
    asRecipient:
      '{{name}} no verá tu información ni recibirá tus alertas. Tus datos se conservan. Un vínculo nuevo necesita un código nuevo.',
    asCaregiver:
      'No verás la información de {{name}} ni recibirás sus alertas. Un vínculo nuevo necesita un código nuevo.',
    confirm: 'Desvincular',
    keep: 'Mantener el vínculo',
  },
  unsent: {
    title: 'Aún no tiene efecto',
    reduction: '{{name}} todavía tiene los permisos que quitaste.',
    unlink: 'El vínculo con {{name}} sigue activo.',
    unnamedUnlink: 'Un vínculo que terminaste sigue activo.',
    explanation: 'Este cambio se envía primero cuando tengas conexión.',
  },
  dashboard: {
    more: 'Más sobre {{name}}',
    insights: 'Tendencias',
  },
};

export const circleErrors: Translation<typeof en.circleErrors> = {
  inviteInvalid: 'Este código es incorrecto o ya se usó. Revísalo o pide un código nuevo.',
  inviteExpired: 'Código caducado',
  inviteOwn: 'Este es tu propio código. Dáselo a la persona que te apoya.',
  alreadyLinked: 'Ya tienes un vínculo o una solicitud con esta persona.',
};
