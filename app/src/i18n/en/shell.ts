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
  notFound: {
    title: 'Nothing is here',
    text: 'This address is not part of Steady. Use Back to go to the start.',
  },
  servicesStopped: 'Reminders and alerts stopped updating.',
  openElsewhere: {
    title: 'Steady is open in another tab',
    text: 'Use that tab, or close it. Then Steady opens here.',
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
    accountDeleted: 'This account was deleted.',
    sessionExpired: 'Sign in again to sync.',
  },
  receiving: 'Receiving your history: {{percent}}%',
  waitingCount_one: '{{count}} change is saved on this device only.',
  waitingCount_other: '{{count}} changes are saved on this device only.',
  rejectedCount_one: '{{count}} change could not be sent.',
  rejectedCount_other: '{{count}} changes could not be sent.',
  rejectedTitle: 'Kept on this device only',
  unnamedChange: 'A change',
  reasons: {
    invalid: 'The server cannot read it. Edit it and save it again.',
    tooLarge: 'It is too long. Make it shorter.',
    unknownEntity: 'The server needs an update to store it.',
  },
  syncNow: 'Sync now',
  signInAgain: 'Sign in again',
};
