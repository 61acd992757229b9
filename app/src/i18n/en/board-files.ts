export const boardFiles = {
  title: 'Import or export',
  unnamedBoard: 'Imported cards',
  import: {
    title: 'Import',
    text: 'Choose an .obf or .obz file from Cboard, CoughDrop, AsTeRICS or another app. You will see a preview first.',
    limits: 'Up to {{fileMegabytes}} MB and {{cardCount, number}} cards.',
    action: 'Choose a file',
  },
  export: {
    title: 'Export',
    text: 'Save all your cards and their pictures as one .obz file.',
    action: 'Export cards',
    missingImages_one: '{{count}} photo is not on this device yet, so it is not in the file.',
    missingImages_other:
      '{{count}} photos are not on this device yet, so they are not in the file.',
  },
  refused: '“{{fileName}}” was not imported',
  errors: {
    unreadable:
      'This is not an Open Board file, or it is damaged. In the other app, export as .obf or .obz.',
    invalidJson:
      'This file is cut short, or its JSON has a mistake. Export it again from the other app.',
    noCards: 'This file has no buttons with words.',
    tooLarge:
      'This file is too large. The limit is {{fileMegabytes}} MB, or {{unpackedMegabytes}} MB and {{entryCount}} files when unpacked. Export fewer boards at a time.',
    tooManyCards:
      'The limit is {{boardCount}} boards and {{cardCount}} cards in one file. Export fewer boards at a time.',
  },
  preview: {
    title: 'Preview',
    groupCount_one: '{{count}} group',
    groupCount_other: '{{count}} groups',
    pictureCount_one: '{{count}} picture',
    pictureCount_other: '{{count}} pictures',
    leftOut: 'Left out',
    nothingNew: 'You already have every card in this file.',
    confirm_one: 'Import {{count}} card',
    confirm_other: 'Import {{count}} cards',
    progress: 'Importing: {{percent}}%',
  },
  omissions: {
    duplicates_one: '{{count}} board that you already have.',
    duplicates_other: '{{count}} boards that you already have.',
    unreadableBoards_one: '{{count}} damaged board.',
    unreadableBoards_other: '{{count}} damaged boards.',
    unlabeledButtons_one: '{{count}} button with no words.',
    unlabeledButtons_other: '{{count}} buttons with no words.',
    remoteImages_one: '{{count}} picture that is only a web address. Steady does not download it.',
    remoteImages_other:
      '{{count}} pictures that are only web addresses. Steady does not download them.',
    missingImages_one: '{{count}} picture that is missing from the file or cannot be read.',
    missingImages_other: '{{count}} pictures that are missing from the file or cannot be read.',
    missingLinks_one: '{{count}} link to a board that is not in the file.',
    missingLinks_other: '{{count}} links to boards that are not in the file.',
    sounds_one: '{{count}} recorded sound. The words are read aloud instead.',
    sounds_other: '{{count}} recorded sounds. The words are read aloud instead.',
    actions_one: '{{count}} special action, such as Clear. Its button becomes an ordinary card.',
    actions_other: '{{count}} special actions, such as Clear. Their buttons become ordinary cards.',
    shortened_one: 'The end of {{count}} very long text.',
    shortened_other: 'The end of {{count}} very long texts.',
  },
  damagedImages_one: '{{count}} picture could not be read. It was left out.',
  damagedImages_other: '{{count}} pictures could not be read. They were left out.',
  imported: '“{{fileName}}” is imported',
  openCards: 'See the cards',
  undo: 'Undo import',
  undone: 'The imported cards are removed.',
};
