// Every print route imports this module, so the code that they share stays in one lazy chunk.
export { AppointmentPackScreen } from './appointment-pack-screen';
export { CardSheetScreen } from './card-sheet-screen';
export { PassportScreen } from './passport-screen';
export { PictureScheduleScreen } from './picture-schedule-screen';
export { PrintScreen } from './print-screen';
