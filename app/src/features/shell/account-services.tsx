import { InboxListener } from '../alerts/inbox-listener';
import { CircleService } from '../circle/circle-service';
import { FamilyService } from '../family/family-service';
import { ActivityCounter } from '../insights/activity-counter';
import { LocationRecorder } from '../location/location-recorder';
import { ReminderScheduler } from '../reminders/reminder-scheduler';

/** What runs above every screen while someone is signed in. Urgent banners come first. */
export function AccountServices() {
  return (
    <>
      <LocationRecorder />
      <InboxListener />
      <ReminderScheduler />
      <ActivityCounter />
      <FamilyService />
      <CircleService />
    </>
  );
}
