const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** A daily routine with the id `morning`. Its steps have the ids `step-0`, `step-1` and so on. */
export function buildDailyRoutineEdits(timesByTitle) {
  const stepFields = {
    routineId: 'morning',
    durationMin: 5,
    picture: null,
    reminder: true,
    essential: false,
  };
  return [
    { entity: 'routine', id: 'morning', data: { name: 'Morning', days: EVERY_DAY, active: true } },
    ...Object.entries(timesByTitle).map(([title, time], order) => ({
      entity: 'routineStep',
      id: `step-${order}`,
      data: { ...stepFields, order, title, time },
    })),
  ];
}

/** A daily medication named Examplol. Its times have the ids `slot-0`, `slot-1` and so on. */
export function buildDailyMedicationEdit(times, overrides = {}) {
  return {
    entity: 'medication',
    id: 'medication',
    data: {
      name: 'Examplol',
      dose: '1 tablet',
      frequency: { kind: 'daily' },
      times: times.map((time, index) => ({ slotId: `slot-${index}`, time })),
      startDate: null,
      endDate: null,
      active: true,
      ...overrides,
    },
  };
}

/** Marks the medication's first dose of the day on which tests start. */
export function buildTakenEdit({ clock }) {
  const data = {
    medicationId: 'medication',
    slotId: 'slot-0',
    date: '2027-06-10',
    status: 'taken',
    at: clock.now(),
  };
  return { entity: 'doseRecord', id: 'slot-0_2027-06-10', data };
}

export function buildPreferencesEdit(preferences) {
  return { entity: 'preferences', id: 'self', data: { language: 'en', ...preferences } };
}
