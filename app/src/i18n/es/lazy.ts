import { assistant } from './assistant';
import { boardFiles } from './board-files';
import { calendarFiles } from './calendar-files';
import { calls } from './calls';
import { calm } from './calm';
import { dataRights } from './data-rights';
import { emotions } from './emotions';
import { insights } from './insights';
import { location } from './location';
import { pictures } from './pictures';
import { plans } from './plans';
import { printing } from './printing';

export const lazyEs = {
  assistant,
  boardFiles,
  calendarFiles,
  calls,
  calm,
  dataRights,
  emotions,
  insights,
  location,
  pictures,
  plans,
  printing,
};
