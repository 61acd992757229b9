import type * as en from '../en/pictures';
import type { Translation } from '../translation';

export const pictures: Translation<typeof en.pictures> = {
  choose: 'Elegir una imagen',
  change: 'Cambiar imagen',
  remove: 'Quitar imagen',
  takePhoto: 'Tomar foto',
  choosePhoto: 'Elegir foto',
  search: 'Buscar imágenes',
  noResults: 'No hay ninguna imagen así. Prueba con otra palabra o usa una foto.',
  category: 'Tipos de imagen',
  categories: {
    selfCare: 'Aseo y ropa',
    food: 'Comida',
    home: 'Casa',
    places: 'Lugares',
    activities: 'Actividades',
    health: 'Salud',
    people: 'Personas',
    other: 'Otras',
  },
  notAdded: 'No se añadió la foto',
  fileNotAdded: 'No se añadió «{{fileName}}»',
  openSettings: 'Abrir ajustes',
  errors: {
    cameraDenied:
      'Steady no tiene permiso para usar la cámara. Dale permiso en los ajustes o elige una foto que ya tengas.',
    tooLarge:
      'Esta foto es demasiado grande. Elige una de menos de {{megabytes}} MB y {{megapixels}} megapíxeles.',
    notAnImage:
      'Este archivo no es una imagen que este dispositivo pueda abrir. Elige una foto JPEG o PNG.',
  },
};
