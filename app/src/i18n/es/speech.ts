import type * as en from '../en/speech';
import type { Translation } from '../translation';

export const speech: Translation<typeof en.speech> = {
  readAloud: 'Leer en voz alta',
  stop: 'Dejar de leer',
  failed:
    'Este dispositivo no pudo leer el texto en voz alta. Inténtalo otra vez, o cierra y abre la app.',
  noVoice: {
    en: 'Este dispositivo no tiene ninguna voz en inglés. Puedes añadir una en sus ajustes de texto a voz.',
    es: 'Este dispositivo no tiene ninguna voz en español. Puedes añadir una en sus ajustes de texto a voz.',
  },
};
