import type * as en from '../en/data-rights';
import type { Translation } from '../translation';

export const dataRights: Translation<typeof en.dataRights> = {
  export: {
    title: 'Guardar una copia',
    contents:
      'Recibes un archivo zip con todos tus registros y fotos, y tablas que se abren en una hoja de cálculo. Funciona sin conexión.',
    warning: 'El archivo no tiene contraseña. Cualquier persona que lo tenga puede leerlo.',
    action: 'Exportar mis datos',
    working: 'Creando tu archivo…',
  },
  restore: {
    title: 'Restaurar una copia',
    effect:
      'Esto añade los registros de una exportación. Nada se añade dos veces. Lo que cambiaste o eliminaste después de exportar queda como está ahora.',
    pick: 'Elegir un archivo exportado',
    exportedAt: 'Exportado el {{time}}',
    whose: '¿Los registros de quién?',
    summary_one: 'Se añadirá {{count}} registro de {{from}} a {{to}}.',
    summary_other: 'Se añadirán {{count}} registros de {{from}} a {{to}}.',
    confirm: 'Restaurar registros',
    done: 'Los registros se restauraron.',
    doneWithSkips_one:
      'Los registros se restauraron, menos {{count}} que esta versión no puede leer.',
    doneWithSkips_other:
      'Los registros se restauraron, menos {{count}} que esta versión no puede leer.',
  },
  refusals: {
    notAnExport: '«{{name}}» no es una exportación de Steady. No se cambió nada.',
    newerVersion: '«{{name}}» es de una versión más nueva de Steady. Actualiza la app primero.',
    damaged: '«{{name}}» está dañado. No se cambió nada.',
    tooLarge: '«{{name}}» es demasiado grande al descomprimirlo. El límite es de 512 MB.',
  },
};
