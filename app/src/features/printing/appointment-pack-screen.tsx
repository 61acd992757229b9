import { loadAppointmentPack } from '@steady/domain/health/appointment-pack';
import {
  getAppointmentDate,
  loadNextAppointments,
  splitAppointments,
  type Appointment,
} from '@steady/domain/health/appointments';
import { getPeriodEndingOn } from '@steady/domain/time/local-date';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getReadValue, mapRead, type Read } from '../../data/queries/read';
import { useRecordQuery } from '../../data/queries/use-records';
import { useSubject } from '../../data/subject/subject';
import { useZones } from '../../data/subject/subject-provider';
import { useSubjectTime } from '../../data/subject/use-now';
import { useViewer } from '../../data/subject/viewer';
import { useFormatter } from '../../i18n/use-formatter';
import { ChoiceField } from '../../ui/fields/choice-field';
import { ReadView } from '../../ui/read-view';
import { DocumentScreen } from './document-screen';
import {
  PACK_SECTIONS,
  renderAppointmentPack,
  type PackSection,
} from './documents/appointment-pack';
import { SectionsField } from './sections-field';
import type { RenderDocument } from './use-build-print-job';

const OFFERED_APPOINTMENT_COUNT = 3;
const DAY_COUNTS = [7, 30];

/** The appointment `requestedId`, or else the next few. */
function useOfferedAppointments(requestedId: string | undefined): Read<Appointment[]> {
  const { now, today } = useSubjectTime();
  const read = useRecordQuery(['offeredAppointments', requestedId, today], async (reader) => {
    if (!requestedId) return loadNextAppointments(reader, today);
    const appointment = await reader.get('appointment', requestedId);
    return appointment ? [appointment] : [];
  });
  return mapRead(read, (appointments) =>
    requestedId
      ? appointments
      : splitAppointments(appointments, now, today).upcoming.slice(0, OFFERED_APPOINTMENT_COUNT),
  );
}

export function AppointmentPackScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { reader } = useSubject();
  const { displayName } = useViewer().preferences;
  const { now, today, zone } = useSubjectTime();
  const zones = useZones();
  const read = useOfferedAppointments(
    useLocalSearchParams<{ appointmentId?: string }>().appointmentId,
  );
  const [appointmentIndex, setAppointmentIndex] = useState<number | null>(0);
  const [dayCount, setDayCount] = useState(30);
  const [excludedSections, setExcludedSections] = useState<PackSection[]>(['log']);

  const appointment = getReadValue(read)?.find((_, index) => index === appointmentIndex) ?? null;
  const offeredSections = PACK_SECTIONS.filter(
    (section) => (section !== 'questions' && section !== 'steps') || appointment?.[section].length,
  );
  const sections = offeredSections.filter((section) => !excludedSections.includes(section));

  const renderDocument: RenderDocument = async (context) => {
    const pack = await loadAppointmentPack(reader, zones, getPeriodEndingOn(today, dayCount), now);
    const name = pack.profile.preferredName || displayName;
    return renderAppointmentPack({ ...pack, name, zone, appointment, sections }, context);
  };
  const toOption = (offered: Appointment, index: number) => ({
    value: index,
    label: `${offered.title}, ${formatDate(getAppointmentDate(offered, zone), 'short')}`,
  });

  return (
    <DocumentScreen
      title={t('printing.pack.title')}
      renderDocument={read.status === 'ready' ? renderDocument : null}
    >
      <ReadView read={read}>
        {(appointments) =>
          appointments.length > 0 && (
            <ChoiceField
              label={t('health.appointment.title')}
              options={[
                ...appointments.map(toOption),
                { value: null, label: t('printing.pack.noAppointment') },
              ]}
              value={appointmentIndex}
              onChange={setAppointmentIndex}
            />
          )
        }
      </ReadView>
      <ChoiceField
        label={t('printing.pack.days')}
        hint={t('printing.pack.onlyMeHint')}
        options={DAY_COUNTS.map((count) => ({
          value: count,
          label: t('health.adherence.lastDays', { count }),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <SectionsField
        options={offeredSections.map((value) => ({
          value,
          label: t(`printing.pack.sections.${value}`),
        }))}
        value={sections}
        onChange={(included) =>
          setExcludedSections(offeredSections.filter((section) => !included.includes(section)))
        }
      />
    </DocumentScreen>
  );
}
