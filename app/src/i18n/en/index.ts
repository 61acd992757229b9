import { accounts, accountsErrors } from './accounts';
import { alerts, alertsErrors } from './alerts';
import { assistant, assistantErrors } from './assistant';
import { boardFiles } from './board-files';
import { calendarFiles } from './calendar-files';
import { calls } from './calls';
import { calm } from './calm';
import { cards } from './cards';
import { circle, circleErrors } from './circle';
import { crisis } from './crisis';
import { dataRights } from './data-rights';
import { emotions } from './emotions';
import { family, familyErrors } from './family';
import { health } from './health';
import { insights } from './insights';
import { location, locationErrors } from './location';
import { pictures, picturesErrors } from './pictures';
import { plans, plansErrors } from './plans';
import { printing } from './printing';
import { profile } from './profile';
import { reminders } from './reminders';
import { routines } from './routines';
import { settings } from './settings';
import { speech } from './speech';
import { today } from './today';
import { common, commonErrors, validation } from './common';
import { shell, sync } from './shell';

export const en = {
  common,
  validation,
  shell,
  sync,
  accounts,
  alerts,
  assistant,
  boardFiles,
  calendarFiles,
  calls,
  calm,
  cards,
  circle,
  crisis,
  dataRights,
  emotions,
  family,
  health,
  insights,
  location,
  pictures,
  plans,
  printing,
  profile,
  reminders,
  routines,
  settings,
  speech,
  today,
  errors: {
    ...commonErrors,
    ...accountsErrors,
    ...alertsErrors,
    ...assistantErrors,
    ...circleErrors,
    ...familyErrors,
    ...locationErrors,
    ...picturesErrors,
    ...plansErrors,
  },
};
