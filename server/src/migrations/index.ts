import peopleAndRecords from './001-people-and-records';
import accounts from './002-accounts';
import routines from './003-routines';
import cardsAndImages from './004-cards-and-images';
import support from './005-support';
import emotionsAndActivity from './006-emotions-and-activity';
import health from './007-health';
import circle from './008-circle';
import alerts from './009-alerts';
import location from './010-location';
import assistant from './011-assistant';
import plans from './012-plans';
import family from './013-family';
import deletionIndexes from './014-deletion-indexes';
import linkNicknames from './015-link-nicknames';

/** Plain SQL, applied in name order. A released migration is never edited; add another. */
export const migrations = {
  '001-people-and-records': peopleAndRecords,
  '002-accounts': accounts,
  '003-routines': routines,
  '004-cards-and-images': cardsAndImages,
  '005-support': support,
  '006-emotions-and-activity': emotionsAndActivity,
  '007-health': health,
  '008-circle': circle,
  '009-alerts': alerts,
  '010-location': location,
  '011-assistant': assistant,
  '012-plans': plans,
  '013-family': family,
  '014-deletion-indexes': deletionIndexes,
  '015-link-nicknames': linkNicknames,
};
