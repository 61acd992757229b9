import {
  EMPTY_ROUTINE_DRAFT,
  fillStepTimes,
  type RoutineDraft,
} from '@steady/domain/routines/routine-draft';
import type { TFunction } from 'i18next';
import type { routines as strings } from '../../i18n/en/routines';
import type { PictureName } from '../pictures/picture-names';

export interface StarterRoutine {
  name: keyof typeof strings.starters;
  picture: PictureName;
  /** Absent for a plan that starts on demand. */
  schedule?: { days: number[]; startTime: string };
  steps: {
    name: keyof typeof strings.starterSteps;
    picture: PictureName;
    durationMin: number;
    essential?: boolean;
  }[];
}

export const STARTER_ROUTINES: StarterRoutine[] = [
  {
    name: 'morning',
    picture: 'sunrise',
    schedule: { days: [0, 1, 2, 3, 4, 5, 6], startTime: '07:30' },
    steps: [
      { name: 'getUp', picture: 'sunrise', durationMin: 10, essential: true },
      { name: 'toilet', picture: 'toilet', durationMin: 5, essential: true },
      { name: 'getDressed', picture: 't-shirt', durationMin: 10 },
      { name: 'breakfast', picture: 'bowl-with-spoon', durationMin: 20, essential: true },
      { name: 'brushTeeth', picture: 'toothbrush', durationMin: 5 },
    ],
  },
  {
    name: 'comingHome',
    picture: 'house',
    schedule: { days: [1, 2, 3, 4, 5], startTime: '17:00' },
    steps: [
      { name: 'shoesOff', picture: 'running-shoe', durationMin: 5 },
      { name: 'washHands', picture: 'soap', durationMin: 5 },
      { name: 'snack', picture: 'red-apple', durationMin: 15, essential: true },
      { name: 'quietTime', picture: 'headphone', durationMin: 45, essential: true },
    ],
  },
  {
    name: 'bedtime',
    picture: 'crescent-moon',
    schedule: { days: [0, 1, 2, 3, 4, 5, 6], startTime: '21:30' },
    steps: [
      { name: 'pajamas', picture: 'crescent-moon', durationMin: 10 },
      { name: 'brushTeeth', picture: 'toothbrush', durationMin: 5, essential: true },
      { name: 'chargePhone', picture: 'electric-plug', durationMin: 5 },
      { name: 'read', picture: 'open-book', durationMin: 25 },
      { name: 'lightsOff', picture: 'person-in-bed', durationMin: 5, essential: true },
    ],
  },
  {
    name: 'leavingHome',
    picture: 'door',
    steps: [
      { name: 'packBag', picture: 'backpack', durationMin: 5 },
      { name: 'toilet', picture: 'toilet', durationMin: 5 },
      { name: 'shoesOn', picture: 'running-shoe', durationMin: 3 },
      { name: 'takeKeys', picture: 'key', durationMin: 2 },
      { name: 'lockDoor', picture: 'door', durationMin: 1 },
    ],
  },
  {
    name: 'shower',
    picture: 'shower',
    steps: [
      { name: 'takeTowel', picture: 'basket', durationMin: 3 },
      { name: 'checkWater', picture: 'thermometer', durationMin: 2 },
      { name: 'washHair', picture: 'lotion-bottle', durationMin: 3 },
      { name: 'washBody', picture: 'soap', durationMin: 4 },
      { name: 'rinse', picture: 'shower', durationMin: 2 },
      { name: 'dryOff', picture: 't-shirt', durationMin: 10 },
    ],
  },
  {
    name: 'laundry',
    picture: 'basket',
    steps: [
      { name: 'collectClothes', picture: 'basket', durationMin: 5 },
      { name: 'loadMachine', picture: 'bubbles', durationMin: 5 },
      { name: 'runMachine', picture: 'hourglass-not-done', durationMin: 60 },
      { name: 'hangClothes', picture: 't-shirt', durationMin: 15 },
    ],
  },
  {
    name: 'meal',
    picture: 'cooking',
    steps: [
      { name: 'getIngredients', picture: 'carrot', durationMin: 5 },
      { name: 'washHands', picture: 'soap', durationMin: 2 },
      { name: 'cook', picture: 'cooking', durationMin: 20 },
      { name: 'cookerOff', picture: 'stop-sign', durationMin: 1 },
      { name: 'eat', picture: 'fork-and-knife-with-plate', durationMin: 20 },
      { name: 'washDishes', picture: 'sponge', durationMin: 10 },
    ],
  },
  {
    name: 'shopping',
    picture: 'shopping-cart',
    steps: [
      { name: 'writeList', picture: 'memo', durationMin: 10 },
      { name: 'takeBags', picture: 'shopping-bags', durationMin: 5 },
      { name: 'goToShop', picture: 'convenience-store', durationMin: 15 },
      { name: 'findItems', picture: 'shopping-cart', durationMin: 25 },
      { name: 'pay', picture: 'credit-card', durationMin: 5 },
      { name: 'goHome', picture: 'house', durationMin: 30 },
    ],
  },
];

/** The starter in the language of `t`, with each step starting when the one before ends. */
export function buildStarterDraft(
  { name, schedule, steps }: StarterRoutine,
  t: TFunction,
  createId: () => string,
): RoutineDraft {
  const stepDrafts = fillStepTimes(
    steps.map((step, index) => ({
      id: createId(),
      title: t(`routines.starterSteps.${step.name}`),
      picture: { kind: 'bundled', name: step.picture },
      durationMin: step.durationMin,
      essential: step.essential ?? false,
      time: index === 0 ? schedule?.startTime : undefined,
    })),
  );
  return {
    ...EMPTY_ROUTINE_DRAFT,
    ...(schedule ? { days: schedule.days } : { scheduleKind: 'onDemand' }),
    name: t(`routines.starters.${name}`),
    steps: stepDrafts,
  };
}
