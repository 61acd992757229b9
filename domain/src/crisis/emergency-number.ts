import type { EmergencySettings } from '../entities/support';
import { COUNTRIES, COUNTRY_CODES, findCountryCode, type CountryCode } from './countries';

/** Segments of the IANA zone names of each country's main zones. */
const ZONE_SEGMENTS: Record<CountryCode, string[]> = {
  AR: ['Argentina', 'Buenos_Aires', 'Cordoba', 'Mendoza'],
  AU: ['Australia'],
  BO: ['La_Paz'],
  CA: ['Toronto', 'Vancouver', 'Edmonton', 'Winnipeg', 'Halifax', 'Regina', 'St_Johns'],
  CL: ['Santiago', 'Punta_Arenas'],
  CO: ['Bogota'],
  CR: ['Costa_Rica'],
  CU: ['Havana'],
  DE: ['Berlin'],
  DO: ['Santo_Domingo'],
  EC: ['Guayaquil'],
  ES: ['Madrid', 'Canary', 'Ceuta'],
  FR: ['Paris'],
  GB: ['London'],
  GT: ['Guatemala'],
  HN: ['Tegucigalpa'],
  IE: ['Dublin'],
  IN: ['Kolkata', 'Calcutta'],
  IT: ['Rome'],
  MX: ['Mexico_City', 'Monterrey', 'Tijuana', 'Cancun', 'Merida', 'Hermosillo', 'Mazatlan'],
  NI: ['Managua'],
  NL: ['Amsterdam'],
  NZ: ['Auckland'],
  PA: ['Panama'],
  PE: ['Lima'],
  PR: ['Puerto_Rico'],
  PT: ['Lisbon'],
  PY: ['Asuncion'],
  SV: ['El_Salvador'],
  US: ['New_York', 'Chicago', 'Denver', 'Phoenix', 'Los_Angeles', 'Anchorage', 'Honolulu'],
  UY: ['Montevideo'],
  VE: ['Caracas'],
  ZA: ['Johannesburg'],
};

function findZoneCountry(zone: string): CountryCode | undefined {
  const segments = zone.split('/');
  return COUNTRY_CODES.find((code) =>
    ZONE_SEGMENTS[code].some((segment) => segments.includes(segment)),
  );
}

/** The country to ask the user about. `zone` follows travel, so it overrides the region setting. */
export function suggestCountry(locale: {
  zone: string;
  regionCode: string | null;
}): CountryCode | null {
  return findZoneCountry(locale.zone) ?? findCountryCode(locale.regionCode);
}

/** True if the device has moved to another country's `zone` since `settings` were confirmed. */
export function hasChangedCountry(settings: EmergencySettings | null, zone: string): boolean {
  if (!settings?.zone || settings.zone === zone) return false;
  const zoneCountry = findZoneCountry(zone);
  return zoneCountry !== undefined && zoneCountry !== settings.countryCode;
}

/** Null until the user has confirmed a country or typed a number. */
export function getEmergencyNumber(settings: EmergencySettings | null): string | null {
  if (settings?.customNumber) return settings.customNumber;
  const countryCode = findCountryCode(settings?.countryCode);
  return countryCode && COUNTRIES[countryCode].emergencyNumber;
}
