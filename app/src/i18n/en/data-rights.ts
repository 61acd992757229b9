export const dataRights = {
  export: {
    title: 'Keep a copy',
    contents:
      'You get one zip file with all your records and photos, and tables that open in a spreadsheet. This works offline.',
    warning: 'The file has no password. Anyone who has it can read it.',
    action: 'Export my data',
    working: 'Making your file…',
  },
  restore: {
    title: 'Restore a copy',
    effect:
      'This adds the records from an export. Nothing is added twice. What you changed or deleted after the export stays as it is now.',
    pick: 'Choose an export file',
    exportedAt: 'Exported on {{time}}',
    whose: 'Whose records?',
    summary_one: '{{count}} record of {{from}} will be added to {{to}}.',
    summary_other: '{{count}} records of {{from}} will be added to {{to}}.',
    confirm: 'Restore records',
    done: 'The records are restored.',
    doneWithSkips_one: 'The records are restored, except {{count}} that this version cannot read.',
    doneWithSkips_other:
      'The records are restored, except {{count}} that this version cannot read.',
  },
  refusals: {
    notAnExport: '“{{name}}” is not a Steady export. Nothing was changed.',
    newerVersion: '“{{name}}” is from a newer version of Steady. Update the app first.',
    damaged: '“{{name}}” is damaged. Nothing was changed.',
    tooLarge: '“{{name}}” is too large when it is unpacked. The limit is 512 MB.',
  },
};
