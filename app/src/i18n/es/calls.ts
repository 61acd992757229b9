import type * as en from '../en/calls';
import type { Translation } from '../translation';

export const calls: Translation<typeof en.calls> = {
  title: 'Llamada con Alba',
  disclaimer: 'Alba es un programa. No es un servicio médico.',
  instructions: {
    title: 'Cómo funciona una llamada',
    talk: 'Habla o escribe. Tómate el tiempo que necesites.',
    send: 'Toca Enviar cuando termines.',
    listen: 'Alba responde en voz alta. También puedes leer la respuesta.',
  },
  currentVoice: 'Voz: {{name}}',
  soundOff: 'En una llamada hay sonido',
  soundOffHint: 'El sonido de Steady está desactivado. Alba sí habla en voz alta en una llamada.',
  start: 'Empezar llamada',
  startMuted: 'Empezar sin micrófono',
  greeting: 'Hola, soy Alba. ¿Con qué necesitas ayuda?',
  transcript: 'Transcripción',
  roles: {
    user: 'Tú',
    assistant: 'Alba',
  },
  status: {
    speaking: 'Alba está hablando.',
    sending: 'Alba está preparando la respuesta.',
    listening: 'Alba te escucha. Toca Enviar cuando termines.',
    muted: 'Tu turno. El micrófono está apagado.',
  },
  stopSpeaking: 'Parar',
  typeHere: 'Escribe aquí',
  send: 'Enviar',
  mute: 'Silenciar',
  unmute: 'Hablar',
  end: 'Colgar',
  notSent: 'Tu mensaje no se envió',
  cannotSpeak: 'Alba no puede hablar en voz alta',
  crisis: {
    title: 'Puedes pedir ayuda a una persona ahora',
    open: 'Pedir ayuda ahora',
  },
  consent: {
    title: 'Tu voz puede salir de este dispositivo',
    text: 'Para convertir tu voz en texto, este dispositivo puede enviar el sonido a Apple, a Google o a la empresa de tu navegador. Steady solo recibe el texto.',
    agree: 'Aceptar y usar el micrófono',
    refuse: 'Prefiero escribir',
    download: 'Descargar el dictado sin conexión',
    downloadRequested: 'Cuando termine la descarga, toca Hablar.',
    toggle: 'Dictado por internet',
    toggleHint: 'Tu voz puede llegar a Apple, a Google o a la empresa de tu navegador.',
  },
  microphone: {
    denied: {
      title: 'Steady no puede usar el micrófono',
      hint: 'Abre los ajustes. Permite el micrófono, y el reconocimiento de voz si aparece. Luego toca Hablar. También puedes escribir.',
      browserHint:
        'Toca el icono junto a la dirección web. Permite el micrófono. Luego toca Hablar. También puedes escribir.',
    },
    missing: {
      title: 'No se encontró ningún micrófono',
      hint: 'Conecta uno, o cierra otras apps que lo usen. Luego toca Hablar. También puedes escribir.',
    },
    unsupported: {
      title: 'Este dispositivo no puede convertir la voz en texto',
      hint: 'Activa el dictado por voz en sus ajustes. También puedes escribir.',
    },
    failed: {
      title: 'Alba dejó de escuchar',
      hint: 'El dictado no funcionó. Toca Hablar para intentarlo otra vez. También puedes escribir.',
    },
    openSettings: 'Abrir ajustes',
    useChat: 'Usar el chat',
  },
  voices: {
    title: 'Voz de Alba',
    subtitle: 'La llamada es en el idioma de la voz que elijas.',
    preview: 'Escuchar',
    sample: 'Hola, soy Alba. Así suena mi voz.',
    shared: 'Algunas opciones usan la misma voz con otro tono y otra velocidad.',
    addOnIos:
      'Para añadir voces, abre los Ajustes del teléfono, luego Accesibilidad y luego Contenido leído.',
    addOnAndroid: 'Para añadir voces, abre los Ajustes del teléfono y busca Texto a voz.',
    addOnWeb: 'Para añadir voces, abre los ajustes de voz o de idioma de este dispositivo.',
    lower: 'Más grave',
    higher: 'Más aguda',
    slower: 'Más lenta',
    faster: 'Más rápida',
    en: {
      title: 'Inglés',
      callLanguage: 'La llamada es en inglés.',
      none: 'Este dispositivo no tiene ninguna voz en inglés',
      installed_one: 'Este dispositivo tiene {{count}} voz en inglés',
      installed_other: 'Este dispositivo tiene {{count}} voces en inglés',
    },
    es: {
      title: 'Español',
      callLanguage: 'La llamada es en español.',
      none: 'Este dispositivo no tiene ninguna voz en español',
      installed_one: 'Este dispositivo tiene {{count}} voz en español',
      installed_other: 'Este dispositivo tiene {{count}} voces en español',
    },
  },
};
