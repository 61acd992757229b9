import { careLinksTable } from '../access/care-links-table';
import { purgeCheckpoints } from './purge-checkpoints';
import { readRecords } from './read-records';
import { syncRecords } from './sync-records';
import { checkpointsTable, peopleTable, recordsTable } from './tables';
import { writeRecords } from './write-records';

export const records = {
  handlers: { syncRecords, readRecords, writeRecords },
  jobs: [purgeCheckpoints],
  tables: [peopleTable, checkpointsTable, recordsTable, careLinksTable],
};
