import { accounts } from './accounts';
import { alerts } from './alerts';
import { assistant } from './assistant';
import { circle } from './circle';
import { family } from './family';
import { images } from './images';
import { insights } from './insights';
import { location } from './location';
import { plans } from './plans';
import { records } from './records';
import type { Handlers } from './api/handler';
import type { Job } from './jobs/define-job';
import type { AnyTable } from './store/store';

const modules = [
  accounts,
  alerts,
  assistant,
  circle,
  family,
  images,
  insights,
  location,
  plans,
  records,
];

/** An endpoint of the contract with no handler is a compile error. */
export const handlers: Handlers = {
  ...accounts.handlers,
  ...alerts.handlers,
  ...assistant.handlers,
  ...circle.handlers,
  ...family.handlers,
  ...images.handlers,
  ...insights.handlers,
  ...location.handlers,
  ...plans.handlers,
  ...records.handlers,
};

export const jobs = modules.flatMap((module): Job[] => module.jobs);

export const tables = modules.flatMap((module): AnyTable[] => module.tables);
