import { getMinuteOfDay } from '../time/wall-time';
import type { Medication } from './medication-schedule';

type DoseSlot = Medication['times'][number];

/**
 * Gives each of `times` the nearest previous slot, so a dose that moves keeps its mark. Other times
 * get the lowest free number, so removing a time and adding it again, or adding it on two devices,
 * gives one slot.
 */
export function assignDoseSlots(
  medicationId: string,
  times: string[],
  previousSlots: DoseSlot[],
): DoseSlot[] {
  const candidates = times
    .flatMap((time) =>
      previousSlots.map((slot) => ({
        time,
        slotId: slot.slotId,
        distanceMin: Math.abs(getMinuteOfDay(time) - getMinuteOfDay(slot.time)),
      })),
    )
    .sort((a, b) => a.distanceMin - b.distanceMin);

  const slotIdByTime = new Map<string, string>();
  const usedSlotIds = new Set<string>();
  for (const { time, slotId } of candidates) {
    if (slotIdByTime.has(time) || usedSlotIds.has(slotId)) continue;
    slotIdByTime.set(time, slotId);
    usedSlotIds.add(slotId);
  }

  function allocateSlotId(): string {
    let slotNumber = 1;
    while (usedSlotIds.has(`${medicationId}.${slotNumber}`)) slotNumber += 1;
    const slotId = `${medicationId}.${slotNumber}`;
    usedSlotIds.add(slotId);
    return slotId;
  }

  return [...times]
    .sort()
    .map((time) => ({ slotId: slotIdByTime.get(time) ?? allocateSlotId(), time }));
}
