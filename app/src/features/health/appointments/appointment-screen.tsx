import type { Appointment } from '@steady/domain/health/appointments';
import { router, useLocalSearchParams } from 'expo-router';
import Bell from '@lucide/icons/icons/bell';
import Calendar from '@lucide/icons/icons/calendar';
import Lock from '@lucide/icons/icons/lock';
import MapPin from '@lucide/icons/icons/map-pin';
import Pencil from '@lucide/icons/icons/pencil';
import Printer from '@lucide/icons/icons/printer';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../data/queries/use-records';
import { useCanWrite } from '../../../data/subject/use-can-write';
import { useFormatter } from '../../../i18n/use-formatter';
import { Button } from '../../../ui/button';
import { Column, Panel, Section } from '../../../ui/layout';
import { List, ListRow } from '../../../ui/list';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { TextList } from '../../../ui/text-list';
import { useOnlyMeText } from '../../circle/only-me-field';
import { useLinkedPerson } from '../../circle/linked-person-context';
import { useOpenHealthRoute } from '../health-routes';
import { RecordGate } from '../record-gate';
import { useDayFormatter } from '../use-day-formatter';
import { DeleteAppointmentButton } from './delete-appointment-button';
import { useReminderText } from './use-reminder-text';

function AppointmentFacts({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { formatAppointmentTime } = useDayFormatter();
  const { start, durationMin, place, reminderMin, onlyMe } = appointment;
  const onlyMeText = useOnlyMeText();
  const getReminderText = useReminderText(start === null);
  return (
    <List>
      <ListRow
        icon={Calendar}
        title={formatAppointmentTime(appointment)}
        detail={start !== null && durationMin ? formatDuration(durationMin) : undefined}
      />
      {!!place && <ListRow icon={MapPin} title={place} />}
      <ListRow
        icon={Bell}
        title={t('health.appointment.reminder')}
        detail={getReminderText(reminderMin)}
      />
      {onlyMe && <ListRow icon={Lock} title={t('common.onlyMe')} detail={onlyMeText} />}
    </List>
  );
}

function AppointmentDetails({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const openRoute = useOpenHealthRoute();
  const canEdit = useCanWrite('appointment');
  const linkedPerson = useLinkedPerson();
  const { id, title, steps, questions, notes } = appointment;

  const renderShowButton = (text: string) => (
    <Button
      size="small"
      label={t('health.appointment.showQuestion')}
      spokenLabel={`${t('health.appointment.showQuestion')}: ${text}`}
      onPress={() => router.push({ pathname: '/cards/show', params: { text } })}
    />
  );

  return (
    <Screen
      title={title}
      subtitle={linkedPerson?.name}
      footer={
        canEdit && (
          <Button
            variant="primary"
            icon={Pencil}
            label={t('health.appointment.edit')}
            onPress={() => openRoute(`edit-appointment?appointmentId=${id}`)}
          />
        )
      }
    >
      <AppointmentFacts appointment={appointment} />
      {steps.length > 0 && (
        <Section title={t('health.appointment.steps')}>
          <Panel>
            <TextList isNumbered items={steps} />
          </Panel>
        </Section>
      )}
      {questions.length > 0 && (
        <Section title={t('health.appointment.questions')}>
          <List>
            {questions.map((question, index) => (
              <ListRow
                key={index}
                title={question}
                actions={canEdit && renderShowButton(question)}
              />
            ))}
          </List>
        </Section>
      )}
      {!!notes && (
        <Section title={t('health.appointment.notes')}>
          <Panel>
            <Text selectable>{notes}</Text>
          </Panel>
        </Section>
      )}
      {canEdit && (
        <Column gap={8}>
          <Button
            icon={Printer}
            label={t('health.appointment.print')}
            onPress={() => router.push(`/print/appointment-pack?appointmentId=${id}`)}
          />
          <DeleteAppointmentButton appointment={appointment} />
        </Column>
      )}
    </Screen>
  );
}

export function AppointmentScreen() {
  const { t } = useTranslation();
  const { appointmentId } = useLocalSearchParams<{ appointmentId: string }>();
  return (
    <RecordGate
      title={t('health.appointment.title')}
      read={useRecord('appointment', appointmentId)}
    >
      {(appointment) => <AppointmentDetails appointment={appointment} />}
    </RecordGate>
  );
}
