import { addDays } from '@steady/domain/time/local-date';
import { getLocalDate, getWallTime } from '@steady/domain/time/zone';
import type { i18n as I18n } from 'i18next';
import type { LocaleSettings } from '../device/system/types';
import { getZoneCity } from './zone-city';

const DATE_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;
type WeekdayStyle = 'weekday' | 'shortWeekday';
const REFERENCE_SUNDAY = '2023-01-01';

export type Formatter = ReturnType<typeof createFormatter>;

/** Formats in the app's language and the device's region. Intl only receives UTC; zones are resolved first. */
export function createFormatter({ language, t }: I18n, settings: LocaleSettings) {
  const { uses24HourClock, firstWeekday, regionCode } = settings;
  const locale = regionCode ? `${language}-${regionCode}` : language;
  const orderedWeekdays = Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
  const formats = new Map<string, Intl.DateTimeFormat>();

  function formatUtc(isoText: string, name: string, options: Intl.DateTimeFormatOptions): string {
    const format =
      formats.get(name) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    formats.set(name, format);
    return format.format(new Date(isoText));
  }

  const formatDate = (date: string, style: DateStyle = 'long') =>
    formatUtc(date, style, DATE_STYLES[style]);
  const formatWeekday = (weekday: number, style: WeekdayStyle = 'weekday') =>
    formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
  const formatTime = (time: string) =>
    formatUtc(`${REFERENCE_SUNDAY}T${time}:00Z`, 'time', {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
    });
  const formatInstantTime = (instant: number, zone: string) =>
    formatTime(getWallTime(instant, zone));
  const formatDateTime = (instant: number, zone: string, style: DateStyle = 'short') =>
    `${formatDate(getLocalDate(instant, zone), style)}, ${formatInstantTime(instant, zone)}`;

  /**
   * For an occurrence within a day of `current.now`. It names the day unless that is today, and
   * the zone if its clock differs from the current zone's.
   */
  function formatDueTime(
    { dueAt, zone }: { dueAt: number; zone: string },
    current: { now: number; zone: string },
  ): string {
    if (getWallTime(dueAt, zone) !== getWallTime(dueAt, current.zone)) {
      return t('common.timeInZone', {
        time: formatDateTime(dueAt, zone),
        city: getZoneCity(zone, language),
      });
    }
    const date = getLocalDate(dueAt, zone);
    const today = getLocalDate(current.now, zone);
    const time = formatInstantTime(dueAt, zone);
    if (date === today) return time;
    return `${t(date < today ? 'common.yesterday' : 'common.tomorrow')}, ${time}`;
  }

  return {
    locale,
    uses24HourClock,
    /** 0 to 6 in the order in which the locale shows a week. */
    orderedWeekdays,
    formatDate,
    formatTime,
    formatInstantTime,
    formatDateTime,
    formatDueTime,
    formatWeekday,
    formatWeekdays: (weekdays: readonly number[], style?: WeekdayStyle) =>
      orderedWeekdays
        .filter((weekday) => weekdays.includes(weekday))
        .map((weekday) => formatWeekday(weekday, style))
        .join(', '),
    formatDuration: (minuteCount: number): string => {
      const hours = t('common.hours', { count: Math.floor(minuteCount / 60) });
      const minutes = t('common.minutes', { count: minuteCount % 60 });
      if (minuteCount < 60) return minutes;
      return minuteCount % 60 === 0 ? hours : `${hours} ${minutes}`;
    },
  };
}
