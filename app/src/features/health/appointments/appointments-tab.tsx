import {
  APPOINTMENT_PAGE_SIZE,
  getAppointmentRanges,
  splitAppointments,
} from '@steady/domain/health/appointments';
import Calendar from '@lucide/icons/icons/calendar';
import CalendarSync from '@lucide/icons/icons/calendar-sync';
import RotateCcwClock from '@lucide/icons/icons/rotate-ccw-clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../../data/queries/read';
import { usePagedRecords } from '../../../data/queries/use-paged-records';
import { useCanWrite } from '../../../data/subject/use-can-write';
import { useSubjectTime } from '../../../data/subject/use-now';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Panel, Section } from '../../../ui/layout';
import { ReadView } from '../../../ui/read-view';
import { ListScreen } from '../../../ui/screen';
import { useLinkedPerson } from '../../circle/linked-person-context';
import { Picture } from '../../pictures/picture';
import { AddButton } from '../add-button';
import { AppointmentRow } from '../appointment-row';
import { useOpenHealthRoute } from '../health-routes';

function NoAppointments({ showsPast }: { showsPast: boolean }) {
  const { t } = useTranslation();
  const upcomingText = t(
    useCanWrite('appointment')
      ? 'health.appointment.emptyText'
      : 'health.appointment.emptyLinkedText',
  );
  return (
    <EmptyState
      picture={<Picture picture="spiral-calendar" size={64} />}
      title={t(showsPast ? 'health.appointment.noPastTitle' : 'health.appointment.emptyTitle')}
      text={showsPast ? t('health.appointment.noPastText') : upcomingText}
    />
  );
}

export function AppointmentsTab({ tabs }: { tabs: ReactNode }) {
  const { t } = useTranslation();
  const linkedPerson = useLinkedPerson();
  const { now, today } = useSubjectTime();
  const openRoute = useOpenHealthRoute();
  const canEdit = useCanWrite('appointment');
  const [showsPast, setShowsPast] = useState(false);
  const listName = showsPast ? 'past' : 'upcoming';
  const range = getAppointmentRanges(today)[listName];
  const { read, loadNextPage } = usePagedRecords('appointment', range, APPOINTMENT_PAGE_SIZE);
  const appointments = splitAppointments(getReadValue(read)?.records ?? [], now, today)[listName];

  return (
    <ListScreen
      title={t('health.title')}
      subtitle={linkedPerson?.name}
      footer={
        canEdit && (
          <>
            <AddButton label={t('health.appointment.add')} path="edit-appointment" />
            <Button
              size="small"
              icon={CalendarSync}
              label={t('health.appointment.calendarFiles')}
              onPress={() => openRoute('calendar-files')}
            />
          </>
        )
      }
      list={{
        data: appointments,
        onEndReached: loadNextPage,
        renderItem: ({ item }) => (
          <Panel style={{ paddingVertical: 4 }}>
            <AppointmentRow appointment={item} />
          </Panel>
        ),
      }}
    >
      {tabs}
      <Section
        title={t(showsPast ? 'health.appointment.past' : 'health.appointment.upcoming')}
        action={
          <Button
            size="small"
            variant="plain"
            icon={showsPast ? Calendar : RotateCcwClock}
            label={t(showsPast ? 'health.appointment.showUpcoming' : 'health.appointment.showPast')}
            onPress={() => setShowsPast(!showsPast)}
          />
        }
      >
        <ReadView read={read}>
          {() => appointments.length === 0 && <NoAppointments showsPast={showsPast} />}
        </ReadView>
      </Section>
    </ListScreen>
  );
}
