import type * as en from '../en/shell';
import type { Translation } from '../translation';

export const shell: Translation<typeof en.shell> = {
  tabs: {
    start: 'Inicio',
    today: 'Hoy',
    circle: 'Círculo',
    calm: 'Calma',
    cards: 'Tarjetas',
    assistant: 'Asistente',
    more: 'Más',
  },
  more: {
    myDay: 'Mi día',
    mySupport: 'Mi apoyo',
    app: 'Esta app',
    today: 'Hoy',
    routines: 'Rutinas',
    health: 'Salud',
    emotions: 'Emociones',
    insights: 'Tendencias',
    profile: 'Perfil',
    circle: 'Círculo',
    location: 'Historial de ubicación',
    print: 'Imprimir o guardar en PDF',
    settings: 'Ajustes',
  },
  crashed: {
    title: 'Esta pantalla no se abrió',
    text: 'Tus datos guardados están a salvo. Puedes reintentar, volver atrás o usar Pedir ayuda.',
  },
  appCrashed: {
    title: 'Steady no se abrió',
    text: 'Tus datos guardados están a salvo. Si estás en peligro ahora, llama a tu número de emergencias.',
  },
  notFound: {
    title: 'Aquí no hay nada',
    text: 'Esta dirección no es parte de Steady.',
    action: 'Ir al inicio',
  },
  servicesStopped: 'Los recordatorios y las alertas dejaron de actualizarse.',
  openElsewhere: {
    title: 'Steady está abierta en otra pestaña',
    text: 'Usa esa pestaña o ciérrala. Después, Steady se abrirá aquí.',
  },
  dataLoss: {
    keyLost:
      'Este teléfono no puede abrir tus datos anteriores. Se guardan aparte. Lo que hay en tu cuenta volverá con conexión y la sesión iniciada.',
    databaseLost:
      'Tus datos ya no están en este dispositivo. Lo que hay en tu cuenta volverá cuando tengas conexión.',
  },
  storageUnavailable:
    'No se pudieron abrir tus datos guardados. No se borró nada. Calma, Tarjetas y Pedir ayuda funcionan.',
};

export const sync: Translation<typeof en.sync> = {
  title: 'Sincronizar',
  explanation:
    'Todo se guarda primero en este dispositivo. Se envía a tu cuenta cuando hay conexión.',
  status: {
    starting: 'Buscando cambios.',
    synced: 'Todo está actualizado.',
    offline: 'No tienes conexión.',
    failed: 'El envío no terminó. Se intentará de nuevo.',
    storageFailed: 'Este dispositivo no puede guardar. Comprueba que tenga espacio libre.',
    accountDeleted: 'Esta cuenta se eliminó.',
    sessionExpired: 'Vuelve a iniciar sesión para sincronizar.',
  },
  receiving: 'Recibiendo tu historial: {{percent}} %',
  waitingCount_one: '{{count}} cambio está guardado solo en este dispositivo.',
  waitingCount_other: '{{count}} cambios están guardados solo en este dispositivo.',
  rejectedCount_one: 'No se pudo enviar {{count}} cambio.',
  rejectedCount_other: 'No se pudieron enviar {{count}} cambios.',
  rejectedTitle: 'Guardado solo en este dispositivo',
  unreadableCount_one: 'No se puede leer {{count}} dato guardado.',
  unreadableCount_other: 'No se pueden leer {{count}} datos guardados.',
  unreadableTitle: 'Guardado aparte',
  unreadableHint:
    'No se muestran ni generan recordatorios. No se borró nada. Conéctate para recibirlos otra vez de tu cuenta. Si siguen aquí, actualiza Steady.',
  unnamedItem: 'Un dato guardado',
  unnamedChange: 'Un cambio',
  reasons: {
    invalid: 'El servidor no puede leerlo. Edítalo y guárdalo de nuevo.',
    tooLarge: 'Es demasiado largo. Acórtalo.',
    unknownEntity: 'El servidor necesita una actualización para guardarlo.',
  },
  syncNow: 'Sincronizar ahora',
  signInAgain: 'Volver a iniciar sesión',
};
