export const family = {
  title: 'Family',
  switcher: {
    title: 'Who is using Steady?',
    open: 'Change person',
  },
  list: {
    emptyTitle: 'A profile for each child',
    emptyText:
      'A profile needs no email. It has its own routines, cards, health and feelings. You look after it from your account.',
    profiles: 'Profiles that you manage',
    manage: 'Guardians, handover and deletion',
    add: 'Add a profile',
    addForChild: "Add a child's profile",
    unnamed: 'Profile',
  },
  editor: {
    editTitle: 'Name, picture and language',
    name: 'Name',
    nameInUse:
      'Someone else on this device has this name. Add a surname or a nickname, so that each reminder says who it is for.',
    picture: 'Picture',
    pictureHint: 'They tap this picture to find their profile.',
    language: 'Language of this profile',
    save: 'Save profile',
  },
  profile: {
    open: 'Use Steady as {{name}}',
    caregivers: 'Caregivers and guardians',
    caregiversHint: 'Invite someone. Then you can make them a guardian.',
    followsZone: 'Follow the time zone of this device',
    followsZoneHint:
      'Turn this on if {{name}} travels with this device. In simple mode it is always on.',
    export: 'Export this profile',
    missingTitle: 'This profile is not on this device',
    missingText: 'It was handed over or deleted, or it has a different guardian now.',
  },
  zone: {
    differs: '{{name}} has another time zone. It is {{time}} there.',
    follow: 'Use the time here',
  },
  password: 'Your account password',
  guardians: {
    add: 'Make {{name}} a guardian',
    addEffect:
      '{{name}} will see and change everything in this profile, and it will be stored on their devices. They can also hand it over, delete it, or remove you as a guardian.',
    addAction: 'Make guardian',
    remove: 'Remove {{name}} as a guardian',
    removeEffect:
      '{{name}} will lose all access to this profile. It leaves their devices when they next connect.',
    leave: 'Stop being a guardian',
    leaveEffect: 'You will lose all access to this profile. It will leave your devices.',
    removeAction: 'Remove guardian',
  },
  deletion: {
    title: 'Delete this profile',
    effect:
      'Everything about {{name}} will be deleted, for you and for every caregiver. This cannot be undone.',
    action: 'Delete profile',
    blockedTitle: 'You are the only guardian of {{name}}',
    blockedText: 'Before you delete your account, hand this profile over or delete it.',
    openProfile: 'Open profile',
  },
  handover: {
    title: 'Hand over this profile',
    hint: 'For when {{name}} is ready for their own sign-in.',
    history: '{{name}} gets their own sign-in, with all their history.',
    permissions: 'You become a caregiver. {{name}} chooses what you can see.',
    devices: 'The profile leaves your devices.',
    untilAccepted:
      'Nothing changes until {{name}} types the code. After that, it cannot be undone.',
    email: "{{name}}'s email",
    emailTaken: 'This email is already in use. Choose another one.',
    send: 'Send handover email',
    unsent: 'Some changes to this profile are not sent yet. Check Sync in More, then try again.',
    pendingTitle: 'Waiting for {{name}}',
    pendingText:
      'We sent a code to {{email}}. On their own device, they choose "Sign in", then "Take over my profile". They have until {{time}}.',
    cancel: 'Cancel handover',
  },
  takeover: {
    title: 'Take over my profile',
    explanation: 'Your guardian sent you an email with a code. Type it here and choose a password.',
    action: 'Create my sign-in',
    resend: 'Send a new code',
    resent: 'If a profile is waiting for this email, a new code is on its way.',
    done: 'This profile is yours now. Your guardians see nothing, and get no alerts, until you choose.',
    choose: 'Choose what to share',
  },
  ended: {
    banner_one: 'You no longer manage {{name}}. 1 change was never sent.',
    banner_other: 'You no longer manage {{name}}. {{count}} changes were never sent.',
    review: 'See options',
    title: 'Changes that were never sent',
    text: 'These changes are only on this device. Export the profile and give the file to {{name}} or to their guardian. They can restore it in Settings.',
    erase: 'Remove from this device',
  },
  doseConflict: {
    banner: 'One dose for {{name}} was marked twice.',
    open: 'See details',
    title: 'One dose was marked twice',
    advice:
      'Steady counts it once. Ask each other what happened. If the dose was given twice, call a pharmacist or doctor now.',
    dismiss: 'I have checked this',
  },
  simpleMode: {
    title: 'Simple mode',
    openScreens: '{{name}} sees only Today, step by step, Cards, Calm, check-in and Get help.',
    picturesFirst: 'Pictures are big, and Steady reads aloud.',
    lockedScreens: 'Everything else needs your PIN. So does marking a dose.',
    notifications:
      'Reminders still ring for everyone. Your own alerts and messages go only to your other devices and your email.',
    systemLock:
      'To keep the device inside Steady, also turn on Guided Access on an iPhone or iPad, or app pinning on Android.',
    start: 'Start for {{name}}',
    unlock: 'Unlock',
    lockedTitle: 'This needs the PIN',
    lockedText: 'A guardian can type the PIN to end simple mode.',
    dosePin: 'A guardian types the PIN to mark this dose as taken.',
    doseLater: 'This dose is for later.',
    freeTitle: 'No steps now',
    freeText: 'You can rest or do something you like.',
  },
  pin: {
    choose: 'Choose a PIN',
    chooseHint: 'Type 4 digits.',
    repeatHint: 'Repeat them.',
    mismatch: 'The two PINs were different. Start again.',
    change: 'Change PIN',
    current: 'Type the current PIN',
    saved: 'PIN saved.',
    progress: '{{count}} of {{total}} digits',
    deleteDigit: 'Delete',
    wrong: 'That PIN is not right.',
    wait_one: 'Too many tries. Wait 1 minute.',
    wait_other: 'Too many tries. Wait {{count}} minutes.',
    forgot: 'I forgot the PIN',
    resetEffect:
      'Your account password ends simple mode and removes the PIN. You choose a new PIN next time. This needs a connection.',
    resetAction: 'Reset PIN',
  },
};

export const familyErrors = {
  tooManyProfiles: 'One account can manage at most 10 profiles.',
  lastGuardian: 'A profile needs a guardian. Add another guardian first.',
};
