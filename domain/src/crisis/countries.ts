/** When each row was last compared with its source. docs/reference/emergency-numbers.md lists the sources. */
export const TABLE_CHECK_DATE = '2027-01-08';

export interface CrisisLine {
  name: string;
  callNumber?: string;
  /** The key to press once the call connects. */
  menuOption?: string;
  textNumber?: string;
  /** The word that starts a conversation by text. */
  textKeyword?: string;
}

export interface Country {
  /** Numbers are strings, because 000 and 024 start with a zero. */
  emergencyNumber: string;
  /** Only where `emergencyNumber` does not reach every service. */
  serviceNumbers?: { ambulance?: string; police?: string; fire?: string };
  crisisLines?: CrisisLine[];
}

const SAMARITANS = { name: 'Samaritans', callNumber: '116 123' };

const TABLE = {
  AR: { emergencyNumber: '911' },
  AU: {
    emergencyNumber: '000',
    crisisLines: [
      { name: 'Lifeline', callNumber: '13 11 14' },
      { name: 'Lifeline Text', textNumber: '0477 13 11 14' },
    ],
  },
  BO: { emergencyNumber: '110', serviceNumbers: { ambulance: '118', police: '110', fire: '119' } },
  CA: {
    emergencyNumber: '911',
    crisisLines: [{ name: '9-8-8 Helpline', callNumber: '988', textNumber: '988' }],
  },
  CL: {
    emergencyNumber: '131',
    serviceNumbers: { ambulance: '131', police: '133', fire: '132' },
    crisisLines: [
      { name: 'No estás solo, no estás sola', callNumber: '*4141' },
      { name: 'Salud Responde', callNumber: '600 360 7777' },
    ],
  },
  CO: { emergencyNumber: '123', crisisLines: [{ name: 'Línea 106', callNumber: '106' }] },
  CR: { emergencyNumber: '911' },
  CU: { emergencyNumber: '106', serviceNumbers: { ambulance: '104', police: '106', fire: '105' } },
  DE: { emergencyNumber: '112' },
  DO: { emergencyNumber: '911' },
  EC: { emergencyNumber: '911' },
  ES: { emergencyNumber: '112', crisisLines: [{ name: 'Línea 024', callNumber: '024' }] },
  FR: { emergencyNumber: '112' },
  GB: {
    emergencyNumber: '999',
    crisisLines: [SAMARITANS, { name: 'Shout', textNumber: '85258', textKeyword: 'SHOUT' }],
  },
  GT: { emergencyNumber: '123', serviceNumbers: { ambulance: '123', police: '120', fire: '123' } },
  HN: { emergencyNumber: '911' },
  IE: {
    emergencyNumber: '112',
    crisisLines: [SAMARITANS, { name: '50808', textNumber: '50808', textKeyword: 'TALK' }],
  },
  IN: { emergencyNumber: '112', crisisLines: [{ name: 'Tele MANAS', callNumber: '14416' }] },
  IT: { emergencyNumber: '112' },
  MX: {
    emergencyNumber: '911',
    crisisLines: [{ name: 'Línea de la Vida', callNumber: '800 911 2000' }],
  },
  NI: { emergencyNumber: '118', serviceNumbers: { ambulance: '128', police: '118', fire: '115' } },
  NL: { emergencyNumber: '112' },
  NZ: {
    emergencyNumber: '111',
    crisisLines: [{ name: '1737', callNumber: '1737', textNumber: '1737' }],
  },
  PA: { emergencyNumber: '911', serviceNumbers: { ambulance: '911', police: '104', fire: '911' } },
  PE: {
    emergencyNumber: '105',
    serviceNumbers: { police: '105', fire: '116' },
    crisisLines: [{ name: 'Línea 113', callNumber: '113', menuOption: '5' }],
  },
  PR: { emergencyNumber: '911', crisisLines: [{ name: 'Línea PAS', callNumber: '988' }] },
  PT: { emergencyNumber: '112' },
  PY: { emergencyNumber: '911' },
  SV: { emergencyNumber: '911', serviceNumbers: { ambulance: '911', police: '911', fire: '913' } },
  US: {
    emergencyNumber: '911',
    crisisLines: [{ name: '988 Lifeline', callNumber: '988', textNumber: '988' }],
  },
  UY: { emergencyNumber: '911', crisisLines: [{ name: 'Línea Vida', callNumber: '0800 0767' }] },
  VE: { emergencyNumber: '911' },
  ZA: { emergencyNumber: '112', crisisLines: [{ name: 'SADAG', callNumber: '0800 567 567' }] },
} satisfies Record<string, Country>;

export type CountryCode = keyof typeof TABLE;
export const COUNTRIES: Record<CountryCode, Country> = TABLE;
export const COUNTRY_CODES = Object.keys(TABLE) as CountryCode[];

/** Null for a code that this version's table lacks. */
export function findCountryCode(code: string | null | undefined): CountryCode | null {
  return COUNTRY_CODES.find((knownCode) => knownCode === code) ?? null;
}
