import type * as en from '../en/location';
import type { Translation } from '../translation';

export const location: Translation<typeof en.location> = {
  title: 'Historial de ubicación',
  section: 'Ubicación',
  lastKnown: 'Última ubicación conocida',
  noRecentPoint: 'Ninguna en los últimos 7 días',
  toggle: 'Registrar mi ubicación',
  modeHints: {
    off: 'Desactivado. No se registra nada.',
    thisDevice: 'Activado. Como máximo, un punto cada 15 minutos.',
    otherDevice: 'Activado. La registra otro de tus dispositivos.',
  },
  useThisDevice: 'Registrar en este dispositivo',
  indicator: {
    thisDevice: 'Historial de ubicación activado',
    otherDevice: 'Ubicación activada (otro dispositivo)',
    blocked: 'Ubicación activada, pero no se puede registrar',
  },
  serviceNotice: 'Para desactivarlo, abre Más y luego Historial de ubicación.',
  disclosure: {
    title: '¿Registrar tu ubicación?',
    background:
      'Steady registra dónde está este dispositivo, como máximo cada 15 minutos. También lo hace cuando la app está cerrada o no la usas.',
    foreground:
      'Steady registra dónde está este dispositivo, como máximo cada 15 minutos. En un navegador, solo lo hace con la página abierta.',
    sharing:
      'Solo la ven las personas de apoyo que tienen tu permiso de Ubicación. Ven los últimos 7 días.',
    control:
      'Los puntos se eliminan a los 30 días. Puedes desactivarlo o eliminarlos cuando quieras.',
    agree: 'Activar el historial',
  },
  problemTitle: 'No se está registrando nada',
  problems: {
    notGranted:
      'Permite que Steady use tu ubicación en los ajustes del dispositivo o del navegador.',
    servicesOff: 'La ubicación de este dispositivo está desactivada. Actívala en sus ajustes.',
    startFailed: 'El registro no empezó. Desactívalo y vuelve a activarlo.',
  },
  openSettings: 'Abrir ajustes',
  unsentTitle: 'Tu último cambio aún no se ha enviado',
  unsentText:
    'Ya se aplica en este dispositivo. Se aplicará a tus personas de apoyo y a tus otros dispositivos cuando te conectes.',
  deletion: {
    start: 'Eliminar historial',
    title: '¿Eliminar tu historial de ubicación?',
    text: 'Se eliminan todos los puntos, para ti y para tus personas de apoyo. No se puede deshacer.',
    confirm: 'Eliminar todos los puntos',
    done: 'Historial de ubicación eliminado.',
  },
  emptyTitle: 'No hay puntos que mostrar',
  emptyText: {
    own: 'Los puntos aparecen aquí mientras Registrar mi ubicación está activado.',
    managed: 'Solo una persona con cuenta propia puede activar el historial de ubicación.',
    linked: 'Solo esta persona puede activar el historial de ubicación, en su propio dispositivo.',
  },
  pointCount_one: '{{count}} punto',
  pointCount_other: '{{count}} puntos, primero el más reciente',
  map: {
    label_one: 'Mapa de {{count}} punto',
    label_other: 'Mapa de {{count}} puntos. El punto grande es el más reciente.',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
  },
  openInMaps: 'Abrir en Mapas',
  openInMapsHint: 'Esto envía el lugar al servicio de mapas.',
  meters: '{{value, number}}\u00A0m',
  kilometers: '{{value, number}}\u00A0km',
  accuracy: 'margen de {{distance}}',
  unknownAccuracy: 'precisión desconocida',
};
