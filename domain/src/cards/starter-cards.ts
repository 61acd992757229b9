import type { EntityData } from '../entities/registry';
import type { CardColorName } from './card-colors';

// Starter cards are built in and have no record until they are changed. So they show without
// storage, follow the app's language, and cannot be doubled by a second device.

const STARTER_STYLES = {
  cannotSpeak: { picture: 'face-without-mouth', color: 'blue' },
  tooLoud: { picture: 'headphone', color: 'green' },
  needBreak: { picture: 'couch-and-lamp', color: 'yellow' },
  noTouch: { picture: 'raised-hand', color: 'red' },
  yes: { picture: 'thumbs-up', color: 'plain' },
  no: { picture: 'thumbs-down', color: 'plain' },
  needHelp: { picture: 'ring-buoy', color: 'red' },
  needTime: { picture: 'hourglass-not-done', color: 'yellow' },
  tooBright: { picture: 'sunglasses', color: 'green' },
  inPain: { picture: 'face-with-head-bandage', color: 'red' },
  toilet: { picture: 'toilet', color: 'purple' },
  thirsty: { picture: 'droplet', color: 'blue' },
} satisfies Record<string, { picture: string; color: CardColorName }>;

export type StarterName = keyof typeof STARTER_STYLES;
export const STARTER_NAMES = Object.keys(STARTER_STYLES) as StarterName[];

export type Card = EntityData<'card'> & { id: string };

export function getStarterId(name: StarterName): string {
  return `starter-${name}`;
}

/** A tap on this card starts quiet mode. */
export const QUIET_CARD_ID = getStarterId('cannotSpeak');

export function findStarterName(cardId: string): StarterName | undefined {
  return STARTER_NAMES.find((name) => getStarterId(name) === cardId);
}

export function buildStarterCard(name: StarterName, text: string): Card {
  const { picture, color } = STARTER_STYLES[name];
  return {
    id: getStarterId(name),
    text,
    spokenText: '',
    color,
    picture: { kind: 'bundled', name: picture },
    groupId: null,
    order: STARTER_NAMES.indexOf(name),
    linkedGroupId: null,
    isHidden: false,
    usesStarterText: true,
  };
}
