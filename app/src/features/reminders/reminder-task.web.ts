/** A closed page runs nothing, so the planner can stay out of the entry script. */
export function registerReminderTask(): void {}
