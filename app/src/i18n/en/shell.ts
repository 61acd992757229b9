export const shell = {
  tabs: {
    start: 'Start',
    today: 'Today',
    circle: 'Circle',
    calm: 'Calm',
    cards: 'Cards',
    assistant: 'Assistant',
    more: 'More',
  },
  more: {
    myDay: 'My day',
    mySupport: 'My support',
    app: 'This app',
    today: 'Today',
    routines: 'Routines',
    health: 'Health',
    emotions: 'Feelings',
    insights: 'Insights',
    profile: 'Profile',
    circle: 'Circle',
    location: 'Location history',
    print: 'Print or save as PDF',
    settings: 'Settings',
  },
  crashed: {
    title: 'This screen did not open',
    text: 'Your saved data is safe. You can try again, go back, or use Get help.',
  },
  appCrashed: {
    title: 'Steady did not open',
    text: 'Your saved data is safe. If you are in danger now, call your emergency number.',
  },
  notFound: {
    title: 'Nothing is here',
    text: 'This address is not part of Steady.',
    action: 'Go to the start',
  },
  servicesStopped: 'Reminders and alerts stopped updating.',
  openElsewhere: {
    title: 'Steady is open in another tab',
    text: 'Use that tab, or close it. Then Steady opens here.',
  },
  dataLoss: {
    keyLost:
      'This phone cannot unlock your earlier data. It is kept aside. What is in your account comes back when you are signed in and online.',
    databaseLost:
      'Your data is no longer on this device. What is in your account comes back when you are online.',
  },
  storageUnavailable:
    'Your saved data did not open. Nothing was erased. Calm, Cards and Get help still work.',
};

export const sync = {
  title: 'Sync',
  explanation:
    'Everything is saved on this device first. It goes to your account when there is a connection.',
  status: {
    starting: 'Checking for changes.',
    synced: 'Everything is up to date.',
    offline: "You're offline.",
    failed: 'Sync did not finish. It will try again.',
    storageFailed: 'This device cannot save. Check that it has free space.',
    accountDeleted: 'This account was deleted.',
    sessionExpired: 'Sign in again to sync.',
  },
  receiving: 'Receiving your history: {{percent}}%',
  waitingCount_one: '{{count}} change is saved on this device only.',
  waitingCount_other: '{{count}} changes are saved on this device only.',
  rejectedCount_one: '{{count}} change could not be sent.',
  rejectedCount_other: '{{count}} changes could not be sent.',
  rejectedTitle: 'Kept on this device only',
  unreadableCount_one: '{{count}} saved item cannot be read.',
  unreadableCount_other: '{{count}} saved items cannot be read.',
  unreadableTitle: 'Kept aside',
  unreadableHint:
    'These are not shown and give no reminders. Nothing was erased. Connect to get them from your account again. If they stay here, update Steady.',
  unnamedItem: 'A saved item',
  unnamedChange: 'A change',
  reasons: {
    invalid: 'The server cannot read it. Edit it and save it again.',
    tooLarge: 'It is too long. Make it shorter.',
    unknownEntity: 'The server needs an update to store it.',
  },
  syncNow: 'Sync now',
  signInAgain: 'Sign in again',
};
