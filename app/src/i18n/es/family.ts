import type * as en from '../en/family';
import type { Translation } from '../translation';

export const family: Translation<typeof en.family> = {
  title: 'Familia',
  switcher: {
    title: '¿Quién usa Steady?',
    open: 'Cambiar de persona',
  },
  list: {
    emptyTitle: 'Un perfil para cada menor',
    emptyText:
      'Un perfil no necesita correo. Tiene sus propias rutinas, tarjetas, salud y emociones. Tú lo gestionas desde tu cuenta.',
    profiles: 'Perfiles que gestionas',
    manage: 'Responsables, entrega y eliminación',
    add: 'Añadir un perfil',
    addForChild: 'Añadir un perfil infantil',
    unnamed: 'Perfil',
  },
  editor: {
    editTitle: 'Nombre, imagen e idioma',
    name: 'Nombre',
    nameInUse:
      'Otra persona de este dispositivo tiene este nombre. Añade un apellido o un apodo para saber de quién es cada recordatorio.',
    picture: 'Imagen',
    pictureHint: 'Tocará esta imagen para encontrar su perfil.',
    language: 'Idioma de este perfil',
    save: 'Guardar perfil',
  },
  profile: {
    open: 'Usar Steady como {{name}}',
    caregivers: 'Personas de apoyo y responsables',
    caregiversHint: 'Invita a alguien. Después puedes hacer que sea responsable.',
    followsZone: 'Seguir la zona horaria de este dispositivo',
    followsZoneHint:
      'Actívalo si {{name}} viaja con este dispositivo. En el modo sencillo siempre está activado.',
    export: 'Exportar este perfil',
    missingTitle: 'Este perfil no está en este dispositivo',
    missingText: 'Se entregó, se eliminó o ahora tiene otra persona responsable.',
  },
  zone: {
    differs: '{{name}} tiene otra zona horaria. Hora allí: {{time}}.',
    follow: 'Usar la hora de aquí',
  },
  password: 'La contraseña de tu cuenta',
  guardians: {
    add: 'Hacer responsable a {{name}}',
    addEffect:
      '{{name}} podrá ver y cambiar todo lo que hay en este perfil, que se guardará en sus dispositivos. También podrá entregarlo, eliminarlo o quitarte como responsable.',
    addAction: 'Hacer responsable',
    remove: 'Quitar a {{name}} como responsable',
    removeEffect:
      '{{name}} perderá todo el acceso a este perfil. Se borrará de sus dispositivos cuando se conecten.',
    leave: 'Dejar de ser responsable',
    leaveEffect: 'Perderás todo el acceso a este perfil. Se borrará de tus dispositivos.',
    removeAction: 'Quitar responsable',
  },
  deletion: {
    title: 'Eliminar este perfil',
    effect:
      'Se eliminará todo lo de {{name}}, para ti y para todas sus personas de apoyo. No se puede deshacer.',
    action: 'Eliminar perfil',
    blockedTitle: 'Eres la única persona responsable de {{name}}',
    blockedText: 'Antes de eliminar tu cuenta, entrega este perfil o elimínalo.',
    openProfile: 'Abrir perfil',
  },
  handover: {
    title: 'Entregar este perfil',
    hint: 'Para cuando {{name}} quiera tener su propia cuenta.',
    history: '{{name}} recibe su propia cuenta, con todo su historial.',
    permissions: 'Tú pasas a ser persona de apoyo. {{name}} elige qué puedes ver.',
    devices: 'El perfil se borra de tus dispositivos.',
    untilAccepted:
      'Nada cambia hasta que {{name}} escriba el código. Después no se puede deshacer.',
    email: 'Correo de {{name}}',
    emailTaken: 'Este correo ya está en uso. Elige otro.',
    send: 'Enviar correo de entrega',
    unsent:
      'Hay cambios de este perfil sin enviar. Revisa Sincronizar en Más y vuelve a intentarlo.',
    pendingTitle: 'Esperando a {{name}}',
    pendingText:
      'Enviamos un código a {{email}}. En su propio dispositivo, tiene que elegir «Iniciar sesión» y después «Recibir mi perfil». Fecha límite: {{time}}.',
    cancel: 'Cancelar la entrega',
  },
  takeover: {
    title: 'Recibir mi perfil',
    explanation:
      'Tu responsable te envió un correo con un código. Escríbelo aquí y elige una contraseña.',
    action: 'Crear mi cuenta',
    resend: 'Enviar otro código',
    resent: 'Si hay un perfil pendiente para este correo, recibirás otro código.',
    done: 'Este perfil ya es tuyo. Tus responsables no ven nada ni reciben alertas hasta que tú lo elijas.',
    choose: 'Elegir qué compartir',
  },
  ended: {
    banner_one: 'Ya no gestionas el perfil de {{name}}. Hay 1 cambio que no se envió.',
    banner_other:
      'Ya no gestionas el perfil de {{name}}. Hay {{count}} cambios que no se enviaron.',
    review: 'Ver opciones',
    title: 'Cambios que no se enviaron',
    text: 'Estos cambios solo están en este dispositivo. Exporta el perfil y da el archivo a {{name}} o a su responsable. Puede restaurarlo en Ajustes.',
    erase: 'Borrar de este dispositivo',
  },
  doseConflict: {
    banner: 'Una dosis de {{name}} se marcó dos veces.',
    open: 'Ver detalles',
    title: 'Una dosis se marcó dos veces',
    advice:
      'Steady la cuenta una sola vez. Pregunta a la otra persona qué pasó. Si la dosis se dio dos veces, llama ahora a una farmacia o a un centro de salud.',
    dismiss: 'Ya lo comprobé',
  },
  simpleMode: {
    title: 'Modo sencillo',
    openScreens:
      '{{name}} solo ve Hoy, el paso a paso, Tarjetas, Calma, sus emociones de ahora y Pedir ayuda.',
    picturesFirst: 'Las imágenes son grandes y Steady lee en voz alta.',
    lockedScreens: 'Todo lo demás necesita tu PIN. Marcar una dosis también.',
    notifications:
      'Los recordatorios de toda la familia siguen sonando. Tus alertas y mensajes solo llegan a tus otros dispositivos y a tu correo.',
    systemLock:
      'Para que no se pueda salir de Steady, activa también Acceso guiado en un iPhone o iPad, o Fijar aplicación en Android.',
    start: 'Activar para {{name}}',
    unlock: 'Desbloquear',
    lockedTitle: 'Esto necesita el PIN',
    lockedText: 'Tu responsable puede escribir el PIN para salir del modo sencillo.',
    dosePin: 'Tu responsable escribe el PIN para marcar esta dosis como tomada.',
    doseLater: 'Esta dosis es para más tarde.',
    freeTitle: 'Ahora no hay pasos',
    freeText: 'Puedes descansar o hacer algo que te guste.',
  },
  pin: {
    choose: 'Elige un PIN',
    chooseHint: 'Escribe 4 números.',
    repeatHint: 'Repite los 4 números.',
    mismatch: 'Los dos PIN eran distintos. Empieza otra vez.',
    change: 'Cambiar el PIN',
    current: 'Escribe el PIN actual',
    saved: 'PIN guardado.',
    progress: '{{count}} de {{total}} números',
    deleteDigit: 'Borrar',
    wrong: 'Ese PIN no es correcto.',
    wait_one: 'Demasiados intentos. Espera 1 minuto.',
    wait_other: 'Demasiados intentos. Espera {{count}} minutos.',
    forgot: 'Olvidé el PIN',
    resetEffect:
      'La contraseña de tu cuenta desactiva el modo sencillo y borra el PIN. La próxima vez elegirás un PIN nuevo. Necesitas conexión.',
    resetAction: 'Restablecer el PIN',
  },
};
