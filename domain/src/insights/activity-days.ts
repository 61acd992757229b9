import * as z from 'zod';
import { localDateSchema } from '../fields';
import { toRecordRange } from '../records/range';
import type { RecordReader } from '../records/reader';
import { addDays, listDates, type Period } from '../time/local-date';

/** All that the activity permission reveals. The object is closed, so nothing else can be sent. */
export const activityDaySchema = z.object({
  date: localDateSchema,
  calmSessionCount: z.int(),
  messageCount: z.int(),
  visitCount: z.int(),
});
export type ActivityDay = z.infer<typeof activityDaySchema>;

export async function loadActivityDays(
  reader: RecordReader,
  period: Period,
): Promise<ActivityDay[]> {
  // Messages sort by their UTC instant; a day of margin covers every offset.
  const messagePeriod = {
    firstDate: addDays(period.firstDate, -1),
    lastDate: addDays(period.lastDate, 1),
  };
  const [sessions, appUses, messages] = await Promise.all([
    reader.list('calmSession', toRecordRange(period)),
    reader.list('appUse', toRecordRange(period)),
    reader.list('chatMessage', toRecordRange(messagePeriod)),
  ]);
  const sentMessages = messages.filter(({ role }) => role === 'user');

  return listDates(period).map((date) => {
    const isOnDate = (record: { date: string }) => record.date === date;
    return {
      date,
      calmSessionCount: sessions.filter(isOnDate).length,
      messageCount: sentMessages.filter(isOnDate).length,
      visitCount: appUses.filter(isOnDate).reduce((sum, { visitCount }) => sum + visitCount, 0),
    };
  });
}
