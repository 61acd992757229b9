import type * as en from '../en/calendar-files';
import type { Translation } from '../translation';

export const calendarFiles: Translation<typeof en.calendarFiles> = {
  title: 'Archivos de calendario',
  importTitle: 'Importar',
  importText:
    'Elige un archivo .ics de Google, Outlook, Apple o un correo de reserva. Verás sus citas antes de guardar nada.',
  pickFile: 'Elegir un archivo de calendario',
  limits:
    'Un archivo puede tener hasta {{megabytes}} MB y {{maxCount, number}} citas. No se incluyen las fechas a más de 2 años de hoy.',
  previewTitle: 'Revisa antes de importar',
  includePast: 'Incluir citas pasadas',
  choose: 'Elige qué importar',
  selectAll: 'Marcar todas',
  selectNone: 'Desmarcar todas',
  untitled: 'Cita sin título',
  status: {
    new: 'Nueva',
    changed: 'Cambió: se actualizará',
    cancelled: 'Cancelada: se eliminará',
    unchanged: 'Sin cambios',
  },
  dateCount: '{{count, number}} fechas',
  unknownZone: 'No se conoce la zona horaria del archivo. Revisa la hora.',
  shortened: 'Parte del texto es demasiado larga y se acortará.',
  unreadable_one: 'No se pudo leer {{count}} evento. No se incluye.',
  unreadable_other: 'No se pudieron leer {{count}} eventos. No se incluyen.',
  unchanged_one: '{{count, number}} cita ya está al día',
  unchanged_other: '{{count, number}} citas ya están al día',
  noEvents: 'Este archivo no tiene citas',
  noUpcomingEvents: 'Este archivo no tiene próximas citas',
  importCount_one: 'Importar {{count, number}} cita',
  importCount_other: 'Importar {{count, number}} citas',
  applyChanges: 'Actualizar mis citas',
  imported: 'Se importó el archivo.',
  exportTitle: 'Exportar',
  exportText:
    'Guarda tus citas en un archivo .ics para otro calendario. Incluye el título, la hora, el lugar, las notas y el recordatorio de cada una.',
  includeOnlyMe: 'Incluir citas «Solo yo»',
  exportCount_one: 'Exportar {{count, number}} cita',
  exportCount_other: 'Exportar {{count, number}} citas',
  fileName: 'steady-citas.ics',
  errors: {
    notCalendar:
      'No es un archivo de calendario. Elige un archivo que termine en .ics. Si tienes un archivo .zip, ábrelo primero.',
    truncated: 'Este archivo no está completo. Descárgalo o expórtalo de nuevo.',
    tooLarge: 'Este archivo ocupa más de {{megabytes}} MB. Exporta un calendario más pequeño.',
    tooManyOccurrences:
      'Este archivo tiene más de {{maxCount, number}} citas, con las repeticiones. Exporta un calendario más pequeño.',
  },
};
