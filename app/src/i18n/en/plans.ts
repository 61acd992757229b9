export const plans = {
  title: 'Subscription',
  seePlans: 'See plans',
  tiers: { free: 'Free', premium: 'Premium', family: 'Family' },
  current: {
    title: 'Your plan',
    free: '20 assistant messages a day, and 1 caregiver.',
    activeUntil: 'Active until {{date}}.',
    providedBy: 'You have a seat in the Family plan of {{name}}.',
  },
  alwaysFree: {
    title: 'Always free',
    text: 'Calm, Cards, Get help, routines, health, and exporting or deleting your data. When a plan ends, your links and alerts keep working.',
  },
  benefits: {
    messages: 'No daily limit on assistant messages',
    calls: 'Calls with Alba, and a choice of 15 voices',
    caregivers: '{{count}} caregivers',
    familySeats: 'Premium for {{count}} people, including you',
    familyMembers: 'For the people you support and their other caregivers',
    familyPrivacy: 'Each person still chooses what to share',
  },
  pricePerPeriod: '{{price}} for {{count}} days',
  choose: 'Choose {{name}}',
  extend: 'Add {{count}} days',
  addSeats_one: 'Add {{count}} seat',
  addSeats_other: 'Add {{count}} seats',
  purchase: {
    confirm: 'Confirm purchase',
    replaces: {
      premium: 'This replaces your Premium plan today.',
      family:
        'This replaces your Family plan today. The people in your seats lose Premium. Their links stay.',
    },
    planDone: 'You have {{name}}.',
    seatsDone_one: '{{count}} seat added.',
    seatsDone_other: '{{count}} seats added.',
  },
  restore: {
    action: 'Restore purchases',
    found: 'Restored. You have {{name}}.',
    none: 'This account has no active purchases.',
  },
  unavailable: {
    title: 'Plans cannot be bought in this version',
    text: 'Everything in your current plan keeps working.',
  },
  seats: {
    title: 'Circle seats',
    caregiverUsage_one: '{{used}} of {{count}} caregiver linked',
    caregiverUsage_other: '{{used}} of {{count}} caregivers linked',
    caregiverText:
      'Each person who supports you uses one seat. You can support any number of people.',
    overLimit: '{{used}} caregivers linked',
    overLimitText:
      'Your plan includes {{limit}}. Your links stay. One more caregiver needs an unused seat.',
    familyUsage: '{{used}} of {{limit}} seats used',
    familyText:
      "A seat gives Premium. It gives no access to anyone's data. Removing a seat does not end a link.",
    you: 'You',
    hasSeat: 'Has a seat',
    ownSeat: 'You own this plan',
    noSeat: 'No seat',
    give: 'Give seat',
    free: 'Remove seat',
    more: 'More seats',
    extraSeats_one: '{{count}} extra seat',
    extraSeats_other: '{{count}} extra seats',
    addOnText: 'Extra seats count while your plan is active.',
    needsPlan: 'Extra seats need your own Premium or Family plan',
    needsPlanText: 'Premium includes 2 caregivers. Family includes 5 people.',
    askOwner: 'You can also ask {{name}} to add a seat to their Family plan.',
  },
  upgrade: {
    messages: {
      title: 'No free messages left today',
      text: 'You get 20 new messages at midnight. Premium has no daily limit.',
    },
    calls: {
      title: 'Calls need Premium',
      text: 'With Premium or Family you can talk with Alba. You can still write to Alba for free.',
    },
    voices: {
      title: 'Choosing a voice needs Premium',
      text: 'With Premium or Family you can choose from 10 English and 5 Spanish voices.',
    },
    helpIsFree: 'Help in a crisis is always free.',
    getHelpNow: 'Get help now',
    notNow: 'Not now',
  },
};
