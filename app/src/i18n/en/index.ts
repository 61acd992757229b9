import { accounts } from './accounts';
import { alerts } from './alerts';
import { cards } from './cards';
import { circle } from './circle';
import { crisis } from './crisis';
import { errors } from './errors';
import { family } from './family';
import { health } from './health';
import { profile } from './profile';
import { reminders } from './reminders';
import { routines } from './routines';
import { settings } from './settings';
import { speech } from './speech';
import { today } from './today';
import { common, validation } from './common';
import { shell, sync } from './shell';

export const en = {
  common,
  validation,
  shell,
  sync,
  accounts,
  alerts,
  cards,
  circle,
  crisis,
  family,
  health,
  profile,
  reminders,
  routines,
  settings,
  speech,
  today,
  errors,
};
