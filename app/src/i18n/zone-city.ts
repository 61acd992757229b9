/** IANA names are English and ASCII. These are the common ones that Spanish spells differently. */
const SPANISH_CITY_NAMES: Record<string, string> = {
  Amsterdam: 'Ámsterdam',
  Asuncion: 'Asunción',
  Athens: 'Atenas',
  Berlin: 'Berlín',
  Bogota: 'Bogotá',
  Brussels: 'Bruselas',
  Canary: 'Canarias',
  Cancun: 'Cancún',
  Havana: 'La Habana',
  Lisbon: 'Lisboa',
  London: 'Londres',
  Los_Angeles: 'Los Ángeles',
  Mazatlan: 'Mazatlán',
  Merida: 'Mérida',
  Mexico_City: 'Ciudad de México',
  New_York: 'Nueva York',
  Panama: 'Panamá',
  Paris: 'París',
  Rome: 'Roma',
  Sao_Paulo: 'São Paulo',
  Tokyo: 'Tokio',
};

/** `America/Mexico_City` gives "Mexico City" or "Ciudad de México". */
export function getZoneCity(zone: string, language: string): string {
  const cityId = zone.slice(zone.lastIndexOf('/') + 1);
  const translatedName = language === 'es' ? SPANISH_CITY_NAMES[cityId] : undefined;
  return translatedName ?? cityId.replaceAll('_', ' ');
}
