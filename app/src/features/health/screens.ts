// Every health route imports this module, so the code that they share stays in one lazy chunk.
export { AppointmentEditorScreen } from './appointments/appointment-editor-screen';
export { AppointmentScreen } from './appointments/appointment-screen';
export { DoseHistoryScreen } from './doses/dose-history-screen';
export { DoseScreen } from './doses/dose-screen';
export { HealthScreen } from './health-screen';
export { LogEditorScreen } from './log/log-editor-screen';
export { MedicationEditorScreen } from './medications/medication-editor-screen';
export { MedicationScreen } from './medications/medication-screen';
