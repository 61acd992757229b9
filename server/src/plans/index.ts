import { getEntitlement } from './get-entitlement';
import { getSeatUsage } from './get-seat-usage';
import { setFamilySeat } from './set-family-seat';
import { entitlementsTable, familySeatsTable } from './tables';

export const plans = {
  handlers: { getEntitlement, getSeatUsage, setFamilySeat },
  jobs: [],
  tables: [entitlementsTable, familySeatsTable],
};
