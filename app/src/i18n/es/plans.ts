import type * as en from '../en/plans';
import type { Translation } from '../translation';

export const plans: Translation<typeof en.plans> = {
  title: 'Suscripción',
  seePlans: 'Ver planes',
  tiers: { free: 'Gratis', premium: 'Premium', family: 'Familia' },
  current: {
    title: 'Tu plan',
    free: '20 mensajes al día con Alba y 1 persona de apoyo.',
    activeUntil: 'Activo hasta el {{date}}.',
    providedBy: 'Tienes una plaza en el plan Familia de {{name}}.',
  },
  alwaysFree: {
    title: 'Siempre gratis',
    text: 'Calma, Tarjetas, pedir ayuda, rutinas, salud y exportar o borrar tus datos. Cuando un plan termina, tus vínculos y alertas siguen funcionando.',
  },
  benefits: {
    messages: 'Mensajes con Alba sin límite diario',
    calls: 'Llamadas con Alba y 15 voces para elegir',
    caregivers: '{{count}} personas de apoyo',
    familySeats: 'Premium para {{count}} personas, contándote a ti',
    familyMembers: 'Para las personas a las que apoyas y sus otras personas de apoyo',
    familyPrivacy: 'Cada persona sigue eligiendo qué comparte',
  },
  pricePerPeriod: '{{price}} por {{count}} días',
  choose: 'Elegir {{name}}',
  extend: 'Añadir {{count}} días',
  addSeats_one: 'Añadir {{count}} plaza',
  addSeats_other: 'Añadir {{count}} plazas',
  purchase: {
    confirm: 'Confirmar compra',
    replaces: {
      premium: 'Esto sustituye hoy a tu plan Premium.',
      family:
        'Esto sustituye hoy a tu plan Familia. Las personas con plaza pierden Premium. Sus vínculos se mantienen.',
    },
    planDone: 'Tienes el plan {{name}}.',
    seatsDone_one: '{{count}} plaza añadida.',
    seatsDone_other: '{{count}} plazas añadidas.',
  },
  restore: {
    action: 'Restaurar compras',
    found: 'Compras restauradas. Tienes el plan {{name}}.',
    none: 'Esta cuenta no tiene compras activas.',
  },
  unavailable: {
    title: 'En esta versión no se pueden comprar planes',
    text: 'Todo lo que incluye tu plan actual sigue funcionando.',
  },
  seats: {
    title: 'Plazas del círculo',
    caregiverUsage_one: '{{used}} de {{count}} persona de apoyo',
    caregiverUsage_other: '{{used}} de {{count}} personas de apoyo',
    caregiverText:
      'Cada persona que te apoya ocupa una plaza. Tú puedes apoyar a todas las personas que quieras.',
    overLimit: '{{used}} personas de apoyo',
    overLimitText:
      'Tu plan incluye {{limit}}. Tus vínculos se mantienen. Una persona más necesita una plaza libre.',
    familyUsage: '{{used}} de {{limit}} plazas en uso',
    familyText:
      'Una plaza da Premium. No da acceso a los datos de nadie. Liberar una plaza no termina ningún vínculo.',
    you: 'Tú',
    hasSeat: 'Tiene plaza',
    ownSeat: 'Este plan es tuyo',
    noSeat: 'Sin plaza',
    give: 'Dar plaza',
    free: 'Liberar plaza',
    more: 'Más plazas',
    extraSeats_one: '{{count}} plaza extra',
    extraSeats_other: '{{count}} plazas extra',
    addOnText: 'Las plazas extra cuentan mientras tu plan está activo.',
    needsPlan: 'Las plazas extra necesitan tu propio plan Premium o Familia',
    needsPlanText: 'Premium incluye 2 personas de apoyo. Familia incluye 5 personas.',
    askOwner: 'También puedes pedir a {{name}} que añada una plaza a su plan Familia.',
  },
  upgrade: {
    messages: {
      title: 'No te quedan mensajes gratis hoy',
      text: 'A medianoche tendrás 20 mensajes nuevos. Premium no tiene límite diario.',
    },
    calls: {
      title: 'Las llamadas necesitan Premium',
      text: 'Con Premium o Familia puedes hablar con Alba. Puedes seguir escribiendo a Alba gratis.',
    },
    voices: {
      title: 'Elegir una voz necesita Premium',
      text: 'Con Premium o Familia puedes elegir entre 10 voces en inglés y 5 en español.',
    },
    helpIsFree: 'La ayuda en una crisis siempre es gratis.',
    getHelpNow: 'Pedir ayuda ahora',
    notNow: 'Ahora no',
  },
};

export const plansErrors: Translation<typeof en.plansErrors> = {
  circleFull: 'Círculo lleno – añade una plaza',
  addOnNeedsPlan: 'Las plazas extra necesitan un plan Premium o Familia activo.',
  familyPlanRequired: 'Esto necesita un plan Familia activo.',
};
