import type { Plan } from './entitlement';

const FREE_CAREGIVER_LIMIT = 1;
export const PREMIUM_CAREGIVER_LIMIT = 2;
export const FAMILY_SEAT_COUNT = 5;

/** The seats of an active Family plan. */
export interface FamilySeats {
  ownerId: string;
  capacity: number;
  /** Includes the owner. */
  seatedIds: string[];
  /** The owner freed these people's seats, so only the owner can seat them again. */
  freedIds: string[];
}

export interface SeatAssignment {
  ownerId: string;
  memberIds: string[];
}

/** How many active caregivers a recipient may have without any Family seat for them. */
export function getCaregiverLimit({ tier, extraSeats }: Plan): number {
  if (tier === 'free') return FREE_CAREGIVER_LIMIT;
  // A Family's add-ons are Family seats, so they must not count here too.
  return PREMIUM_CAREGIVER_LIMIT + (tier === 'premium' ? extraSeats : 0);
}

export function countFreeSeats({ capacity, seatedIds }: FamilySeats): number {
  return Math.max(0, capacity - seatedIds.length);
}

export function canSeatAll(family: FamilySeats, personIds: string[]): boolean {
  const seatedIds = [...family.seatedIds, ...fillFreeSeats(family, personIds).memberIds];
  return personIds.every((id) => seatedIds.includes(id));
}

/** Seats `candidateIds` in order while capacity remains. */
export function fillFreeSeats(family: FamilySeats, candidateIds: string[]): SeatAssignment {
  const memberIds = candidateIds
    .filter((id) => !family.seatedIds.includes(id) && !family.freedIds.includes(id))
    .slice(0, countFreeSeats(family));
  return { ownerId: family.ownerId, memberIds };
}
