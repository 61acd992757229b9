import type * as en from '../en/reminders';
import type { Translation } from '../translation';

export const reminders: Translation<typeof en.reminders> = {
  off: 'Los recordatorios están desactivados',
  failed: 'No se pudieron programar algunos recordatorios',
  failedHint: 'Cierra Steady y vuelve a abrirla. Mientras tanto, mira las horas en Hoy.',
  text: {
    medication: 'Medicación',
    appointment: 'Cita',
    stepTime: 'Hora de este paso: {{time}}',
    doseTime: 'Tienes una dosis programada ({{time}}). Abre Steady para revisarla.',
    appointmentTime: '{{date}}, {{time}}',
    allDayTime: '{{date}}, todo el día',
    also: 'También: {{names}}',
    renewalTitle: 'Abre Steady para mantener tus recordatorios',
    renewalBody: 'Los siguientes recordatorios se programan al abrir la app.',
    testTitle: 'Recordatorio de prueba',
    testBody: 'Así se ven y suenan tus recordatorios.',
  },
  channels: {
    reminders: 'Recordatorios con sonido',
    quietReminders: 'Recordatorios sin sonido',
    alerts: 'Alertas',
    updates: 'Novedades de tu círculo',
  },
  permission: {
    title: 'Las notificaciones están desactivadas en este dispositivo',
    undetermined: 'Steady necesita tu permiso para mostrar notificaciones.',
    allow: 'Dar permiso',
    denied: 'Permite las notificaciones de Steady en los ajustes del sistema.',
    openSettings: 'Abrir los ajustes del sistema',
    deniedInBrowser: 'Toca el icono junto a la dirección web. Después, permite las notificaciones.',
    checkAgain: 'Volver a comprobar',
    unsupported:
      'Este navegador no puede mostrar notificaciones. Añade Steady a tu pantalla de inicio o usa la app del teléfono.',
  },
  android: {
    title: 'Para que los recordatorios lleguen a tiempo',
    exactAlarms: 'Permitir alarmas y recordatorios',
    exactAlarmsHint:
      'Android puede mostrar un recordatorio una hora tarde si no permites las alarmas de Steady.',
    battery: 'Abrir los ajustes de batería',
    batteryHint: 'El ahorro de batería puede detener los recordatorios. Desactívalo para Steady.',
    notNow: 'Ahora no',
  },
  settings: {
    title: 'Notificaciones',
    reminders: 'Recordatorios',
    medicationNamesInReminders: 'Mostrar el nombre de la medicación',
    medicationNamesInRemindersHint: 'Quien vea tu pantalla de bloqueo podrá leerlo.',
    remindAtRoutineStartOnly: 'Avisarme solo cuando empieza una rutina',
    remindAtRoutineStartOnlyHint: 'La medicación y las citas mantienen sus recordatorios.',
    browserLimit: 'En un navegador, los recordatorios solo funcionan con Steady abierta.',
    renewBy:
      'Hay recordatorios programados hasta el {{time}}. Al abrir Steady se programan los siguientes.',
    showTest: 'Mostrar un recordatorio de prueba',
    circle: 'De mi círculo',
    alertsOn: 'Alertas de crisis',
    alertsOnHint:
      'Cuando una persona a la que apoyas pide ayuda. Llegan aunque desactives las novedades en el dispositivo.',
    pushOn: 'Novedades en el dispositivo',
    pushOnHint: 'Notas, cambios en tus rutinas, dosis sin marcar y otras novedades.',
    emailOn: 'Correo',
    emailOnHint:
      'Alertas, dosis sin marcar y, como máximo, un correo al día con novedades que no has visto.',
  },
};
