import type { PlannedNotification } from '@steady/domain/reminders/build-triggers';
import type { Reminder } from '@steady/domain/reminders/reminder';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/formatter';

export interface ReminderTextContext {
  t: TFunction;
  formatter: Formatter;
  /** Null while the device holds one person. */
  ownerName: string | null;
}

function getReminderName({ kind, name }: Reminder, t: TFunction): string {
  return name ?? t(kind === 'dose' ? 'reminders.text.medication' : 'reminders.text.appointment');
}

function describeTime(
  { kind, date, time }: Reminder,
  { t, formatter }: ReminderTextContext,
): string {
  const dateText = formatter.formatDate(date);
  if (time === null) return t('reminders.text.allDayTime', { date: dateText });
  return t(`reminders.text.${kind}Time`, { date: dateText, time: formatter.formatTime(time) });
}

/** The text is fixed long before it shows, so it never tells anyone to take a dose. */
export function describeReminders(
  [first, ...others]: PlannedNotification['reminders'],
  context: ReminderTextContext,
): { title: string; body: string } {
  const { t, ownerName } = context;
  const name = getReminderName(first, t);
  const otherNames = new Set(others.map((reminder) => getReminderName(reminder, t)));
  otherNames.delete(name);

  const lines = [describeTime(first, context)];
  if (otherNames.size > 0)
    lines.push(t('reminders.text.also', { names: [...otherNames].join(', ') }));
  return { title: ownerName ? `${ownerName}: ${name}` : name, body: lines.join('\n') };
}
