import type * as en from '../en/board-files';
import type { Translation } from '../translation';

export const boardFiles: Translation<typeof en.boardFiles> = {
  title: 'Importar o exportar',
  unnamedBoard: 'Tarjetas importadas',
  import: {
    title: 'Importar',
    text: 'Elige un archivo .obf u .obz de Cboard, CoughDrop, AsTeRICS u otra app. Primero verás una vista previa.',
    limits: 'Hasta {{fileMegabytes}} MB y {{cardCount, number}} tarjetas.',
    action: 'Elegir un archivo',
  },
  export: {
    title: 'Exportar',
    text: 'Guarda todas tus tarjetas y sus imágenes en un archivo .obz.',
    action: 'Exportar tarjetas',
    missingImages_one:
      '{{count}} foto aún no está en este dispositivo, así que no está en el archivo.',
    missingImages_other:
      '{{count}} fotos aún no están en este dispositivo, así que no están en el archivo.',
  },
  refused: 'No se importó «{{fileName}}»',
  errors: {
    unreadable:
      'No es un archivo Open Board, o está dañado. En la otra app, exporta como .obf u .obz.',
    invalidJson:
      'Este archivo está incompleto o su JSON tiene un error. Vuelve a exportarlo desde la otra app.',
    noCards: 'Este archivo no tiene botones con texto.',
    tooLarge:
      'Este archivo es demasiado grande. El límite es de {{fileMegabytes}} MB, o {{unpackedMegabytes}} MB y {{entryCount}} archivos al descomprimirlo. Exporta menos tableros cada vez.',
    tooManyCards:
      'El límite es de {{boardCount}} tableros y {{cardCount}} tarjetas por archivo. Exporta menos tableros cada vez.',
  },
  preview: {
    title: 'Vista previa',
    groupCount_one: '{{count}} grupo',
    groupCount_other: '{{count}} grupos',
    pictureCount_one: '{{count}} imagen',
    pictureCount_other: '{{count}} imágenes',
    leftOut: 'No se incluye',
    nothingNew: 'Ya tienes todas las tarjetas de este archivo.',
    confirm_one: 'Importar {{count}} tarjeta',
    confirm_other: 'Importar {{count}} tarjetas',
    progress: 'Importando: {{percent}} %',
  },
  omissions: {
    duplicates_one: '{{count}} tablero que ya tienes.',
    duplicates_other: '{{count}} tableros que ya tienes.',
    unreadableBoards_one: '{{count}} tablero dañado.',
    unreadableBoards_other: '{{count}} tableros dañados.',
    unlabeledButtons_one: '{{count}} botón sin texto.',
    unlabeledButtons_other: '{{count}} botones sin texto.',
    remoteImages_one: '{{count}} imagen que solo es una dirección web. Steady no la descarga.',
    remoteImages_other: '{{count}} imágenes que solo son direcciones web. Steady no las descarga.',
    missingImages_one: '{{count}} imagen que falta en el archivo o no se puede leer.',
    missingImages_other: '{{count}} imágenes que faltan en el archivo o no se pueden leer.',
    missingLinks_one: '{{count}} enlace a un tablero que no está en el archivo.',
    missingLinks_other: '{{count}} enlaces a tableros que no están en el archivo.',
    sounds_one: '{{count}} sonido grabado. En su lugar se lee el texto en voz alta.',
    sounds_other: '{{count}} sonidos grabados. En su lugar se lee el texto en voz alta.',
    actions_one: '{{count}} acción especial, como Borrar. Su botón pasa a ser una tarjeta normal.',
    actions_other:
      '{{count}} acciones especiales, como Borrar. Sus botones pasan a ser tarjetas normales.',
    shortened_one: 'El final de {{count}} texto muy largo.',
    shortened_other: 'El final de {{count}} textos muy largos.',
  },
  damagedImages_one: 'No se pudo leer {{count}} imagen. No se incluyó.',
  damagedImages_other: 'No se pudieron leer {{count}} imágenes. No se incluyeron.',
  imported: 'Se importó «{{fileName}}»',
  openCards: 'Ver las tarjetas',
  undo: 'Deshacer importación',
  undone: 'Se quitaron las tarjetas importadas.',
};
