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
    providedBy: 'Tienes un cupo en el plan Familia de {{name}}.',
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
  addSeats_one: 'Añadir {{count}} cupo',
  addSeats_other: 'Añadir {{count}} cupos',
  purchase: {
    confirm: 'Confirmar compra',
    replaces: {
      premium: 'Esto sustituye hoy a tu plan Premium.',
      family:
        'Esto sustituye hoy a tu plan Familia. Las personas con cupo pierden Premium. Sus vínculos se mantienen.',
    },
    planDone: 'Tienes el plan {{name}}.',
    seatsDone_one: '{{count}} cupo añadido.',
    seatsDone_other: '{{count}} cupos añadidos.',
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
    title: 'Cupos del círculo',
    caregiverUsage_one: '{{used}} de {{count}} persona de apoyo',
    caregiverUsage_other: '{{used}} de {{count}} personas de apoyo',
    caregiverText:
      'Cada persona que te apoya ocupa un cupo. Tú puedes apoyar a todas las personas que quieras.',
    overLimit: '{{used}} personas de apoyo',
    overLimitText:
      'Tu plan incluye {{limit}}. Tus vínculos se mantienen. Una persona más necesita un cupo libre.',
    familyUsage: '{{used}} de {{limit}} cupos en uso',
    familyText:
      'Un cupo da Premium. No da acceso a los datos de nadie. Liberar un cupo no termina ningún vínculo.',
    you: 'Tú',
    hasSeat: 'Tiene cupo',
    ownSeat: 'Este plan es tuyo',
    noSeat: 'Sin cupo',
    give: 'Dar cupo',
    free: 'Liberar cupo',
    more: 'Más cupos',
    extraSeats_one: '{{count}} cupo extra',
    extraSeats_other: '{{count}} cupos extra',
    addOnText: 'Los cupos extra cuentan mientras tu plan está activo.',
    needsPlan: 'Para tener cupos extra necesitas tu propio plan Premium o Familia',
    needsPlanText: 'Premium incluye 2 personas de apoyo. Familia incluye 5 personas.',
    askOwner: 'También puedes pedir a {{name}} que añada un cupo a su plan Familia.',
  },
  upgrade: {
    messages: {
      title: 'No te quedan mensajes gratis hoy',
      text: 'A medianoche tendrás 20 mensajes nuevos. Premium no tiene límite diario.',
    },
    calls: {
      title: 'Para llamar necesitas Premium',
      text: 'Con Premium o Familia puedes hablar con Alba. Puedes seguir escribiendo a Alba gratis.',
    },
    voices: {
      title: 'Para elegir una voz necesitas Premium',
      text: 'Con Premium o Familia puedes elegir entre 10 voces en inglés y 5 en español.',
    },
    helpIsFree: 'La ayuda en una crisis siempre es gratis.',
    getHelpNow: 'Pedir ayuda ahora',
    notNow: 'Ahora no',
  },
};
