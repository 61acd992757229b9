import {
  buildCardLibrary,
  loadCardRecords,
  NO_CARD_RECORDS,
} from '@steady/domain/cards/card-library';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getReadValue, mapRead } from '../../data/queries/read';
import { useRecordQuery } from '../../data/queries/use-records';

/** `library` holds the starter cards alone until `read` is ready, so cards work without storage. */
export function useCardLibrary() {
  const { t } = useTranslation();
  const recordsRead = useRecordQuery(['cards'], loadCardRecords);
  const records = getReadValue(recordsRead) ?? NO_CARD_RECORDS;
  const library = useMemo(
    () =>
      buildCardLibrary(records, {
        mainGroupName: t('cards.mainGroup'),
        getStarterText: (name) => t(`cards.starters.${name}`),
      }),
    [records, t],
  );
  return { library, read: mapRead(recordsRead, () => library) };
}
