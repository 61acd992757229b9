import type { Appointment } from '@steady/domain/health/appointments';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/join-details';
import { ListRow } from '../../ui/list';
import { Picture } from '../pictures/picture';
import { useOpenHealthRoute } from './health-routes';
import { useDayFormatter } from './use-day-formatter';

export function AppointmentRow({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const openRoute = useOpenHealthRoute();
  const { formatAppointmentTime } = useDayFormatter();
  return (
    <ListRow
      title={appointment.title}
      detail={joinDetails(
        formatAppointmentTime(appointment),
        appointment.place.split('\n')[0],
        appointment.onlyMe && t('common.onlyMe'),
      )}
      leading={<Picture picture="spiral-calendar" size={40} />}
      onPress={() => openRoute(`appointments/${appointment.id}`)}
    />
  );
}
