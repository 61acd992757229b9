import { loadSavedRoutines } from '@steady/domain/routines/saved-routine';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useRecordQuery } from '../../data/queries/use-records';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ChoiceField } from '../../ui/fields/choice-field';
import { ReadView } from '../../ui/read-view';
import { Picture } from '../pictures/picture';
import { DocumentScreen } from './document-screen';
import { renderPictureSchedule, SCHEDULE_SECTIONS } from './documents/picture-schedule';
import { SectionsField } from './sections-field';

export function PictureScheduleScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ routineId?: string }>();
  const [routineId, setRoutineId] = useState(params.routineId);
  const [sections, setSections] = useState([...SCHEDULE_SECTIONS]);
  const read = useRecordQuery(['savedRoutines'], loadSavedRoutines);
  const routines = getReadValue(read) ?? [];
  const selected = routines.find(({ routine }) => routine.id === routineId) ?? routines[0];

  return (
    <DocumentScreen
      title={t('printing.schedule.title')}
      renderDocument={
        selected ? (context) => renderPictureSchedule(selected, sections, context) : null
      }
    >
      <ReadView read={read}>
        {() =>
          selected ? (
            <>
              <ChoiceField
                label={t('printing.schedule.routine')}
                options={routines.map(({ routine }) => ({
                  value: routine.id,
                  label: routine.name,
                }))}
                value={selected.routine.id}
                onChange={setRoutineId}
              />
              <SectionsField
                options={SCHEDULE_SECTIONS.map((value) => ({
                  value,
                  label: t(`printing.schedule.sections.${value}`),
                }))}
                value={sections}
                onChange={setSections}
              />
            </>
          ) : (
            <EmptyState
              picture={<Picture picture="clipboard" size={64} />}
              title={t('printing.schedule.emptyTitle')}
              text={t('printing.schedule.emptyText')}
            >
              <Button
                label={t('printing.schedule.openRoutines')}
                onPress={() => router.push('/routines')}
              />
            </EmptyState>
          )
        }
      </ReadView>
    </DocumentScreen>
  );
}
