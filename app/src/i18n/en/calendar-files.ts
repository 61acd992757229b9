export const calendarFiles = {
  title: 'Calendar files',
  importTitle: 'Import',
  importText:
    'Choose an .ics file from Google, Outlook, Apple or a booking email. You see its appointments before anything is saved.',
  pickFile: 'Choose a calendar file',
  limits:
    'A file can have up to {{megabytes}} MB and {{maxCount, number}} appointments. Dates more than 2 years from today are left out.',
  previewTitle: 'Check before you import',
  includePast: 'Include past appointments',
  choose: 'Choose what to import',
  selectAll: 'Select all',
  selectNone: 'Select none',
  untitled: 'Appointment with no title',
  status: {
    new: 'New',
    changed: 'Changed: it will be updated',
    cancelled: 'Cancelled: it will be removed',
    unchanged: 'Not changed',
  },
  dateCount: '{{count, number}} dates',
  unknownZone: 'The time zone in the file is not known. Check the time.',
  shortened: 'Some text is too long and will be shortened.',
  unreadable_one: '{{count}} event could not be read. It is left out.',
  unreadable_other: '{{count}} events could not be read. They are left out.',
  unchanged_one: '{{count, number}} appointment is already up to date',
  unchanged_other: '{{count, number}} appointments are already up to date',
  noEvents: 'This file has no appointments',
  noUpcomingEvents: 'This file has no upcoming appointments',
  importCount_one: 'Import {{count, number}} appointment',
  importCount_other: 'Import {{count, number}} appointments',
  applyChanges: 'Update my appointments',
  imported: 'The file is imported.',
  exportTitle: 'Export',
  exportText:
    'Save your appointments as an .ics file for another calendar. It has the title, time, place, notes and reminder of each one.',
  includeOnlyMe: 'Include "Only me" appointments',
  exportCount_one: 'Export {{count, number}} appointment',
  exportCount_other: 'Export {{count, number}} appointments',
  fileName: 'steady-appointments.ics',
  errors: {
    notCalendar:
      'This is not a calendar file. Choose a file that ends in .ics. If you have a .zip file, open it first.',
    truncated: 'This file is not complete. Download or export it again.',
    tooLarge: 'This file is larger than {{megabytes}} MB. Export a smaller calendar.',
    tooManyOccurrences:
      'This file has more than {{maxCount, number}} appointments, counting repeats. Export a smaller calendar.',
  },
};
