import type * as en from '../en/accounts';
import type { Translation } from '../translation';

export const accounts: Translation<typeof en.accounts> = {
  appName: 'Steady',
  tagline: 'Rutinas, calma y comunicación, a tu manera.',
  noAccountNeeded: 'Usa esto ahora, sin cuenta',
  privacyPromise:
    'Tus registros son privados. Una persona de apoyo solo ve lo que tú decidas compartir.',
  signIn: 'Iniciar sesión',
  signUp: 'Crear cuenta',
  signUpTitle: 'Cuenta nueva',
  name: 'Nombre',
  nameHint: 'Las personas con las que te vincules verán este nombre.',
  email: 'Correo',
  password: 'Contraseña',
  passwordHint: 'Usa 8 caracteres o más. Tres palabras juntas funcionan bien.',
  show: 'Mostrar',
  hide: 'Ocultar',
  forgotPassword: 'Olvidé mi contraseña',
  code: 'Código del correo',
  sendCode: 'Enviarme un código',
  sendNewCode: 'Enviarme otro código',
  currentPassword: 'Contraseña actual',
  newPassword: 'Contraseña nueva',
  savePassword: 'Guardar contraseña',
  changePassword: 'Cambiar contraseña',
  changePasswordEffect: 'Tendrás que volver a iniciar sesión en tus otros dispositivos.',
  passwordChanged: 'Tu contraseña se cambió.',
  devices: 'Dispositivos con sesión iniciada',
  thisDevice: 'Este dispositivo',
  lastUsed: 'Último uso: {{time}}',
  exportFirst: 'Exportar mis datos antes',
  reset: {
    title: 'Crear una contraseña nueva',
    explanation: 'Te enviaremos un código por correo. Después podrás elegir una contraseña nueva.',
    codeSent: 'Revisa tu correo',
    codeSentTo:
      'Si {{email}} tiene una cuenta, enviamos un código a esa dirección. Sirve durante 15 minutos.',
  },
  verification: {
    title: 'Tu correo aún no está confirmado',
    reason:
      'Steady solo envía alertas y novedades a un correo confirmado. Todo lo demás ya funciona.',
    codeSent: 'Te enviamos un código. Sirve durante 15 minutos.',
    submit: 'Confirmar mi correo',
    done: 'Tu correo está confirmado',
  },
  signOut: {
    title: '¿Cerrar sesión en este dispositivo?',
    effect:
      'Tus datos se quitan de este dispositivo y aquí ya no habrá recordatorios. Lo que ya se envió sigue en tu cuenta.',
    unsentWarning: 'Si cierras sesión ahora, pierdes lo que no se ha enviado.',
    action: 'Cerrar sesión',
    discard: 'Cerrar sesión y perder los cambios',
    stay: 'Mantener la sesión',
  },
  deletion: {
    title: 'Eliminar cuenta',
    warning: 'Esto no se puede deshacer',
    effect:
      'Todos tus registros, fotos y vínculos se eliminan ahora. Se borrarán de tus otros dispositivos cuando se conecten.',
    action: 'Eliminar mi cuenta',
  },
};
