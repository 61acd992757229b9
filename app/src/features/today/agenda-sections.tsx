import type { Preferences } from '@steady/domain/entities/person';
import type { TodayAgenda, TodayItem } from '@steady/domain/routines/today';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '../../ui/layout';
import { List } from '../../ui/list';
import { useTapLock } from '../../ui/use-tap-lock';
import { AppointmentRow } from '../health/appointment-row';
import { ItemRow } from './item-row';

interface SectionsProps {
  agenda: TodayAgenda;
  now: number;
}

function ItemSection({ title, items, now }: { title: string; items: TodayItem[]; now: number }) {
  const { tapLockStyle } = useTapLock();
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <View style={tapLockStyle}>
        <List>
          {items.map((item) => (
            <ItemRow key={item.id} item={item} now={now} />
          ))}
        </List>
      </View>
    </Section>
  );
}

/** What follows the current item, as much of it as `structure` shows. */
export function NextSections({
  agenda: { current, pending, untimed, laterAppointment },
  structure,
  now,
}: SectionsProps & { structure: Preferences['dayStructure'] }) {
  const { t } = useTranslation();
  const title = t((current?.dueAt ?? 0) > now ? 'today.later' : 'today.next');

  if (structure !== 'wholeDay') {
    const nextCount = structure === 'nowAndNext' ? 1 : 0;
    // An unfinished step must not hide a dose or an appointment whose time has come.
    const isUrgent = ({ kind, dueAt }: TodayItem) => kind !== 'step' && (dueAt ?? 0) <= now;
    const items = [...pending, ...untimed].filter(
      (item, index) => index < nextCount || isUrgent(item),
    );
    return <ItemSection title={title} items={items} now={now} />;
  }
  return (
    <>
      <ItemSection title={title} items={pending} now={now} />
      <ItemSection title={t('routines.anyTime')} items={untimed} now={now} />
      {laterAppointment && (
        <Section title={t('today.nextAppointment')}>
          <List>
            <AppointmentRow appointment={laterAppointment} />
          </List>
        </Section>
      )}
    </>
  );
}

export function PastSections({ agenda, now }: SectionsProps) {
  const { t } = useTranslation();
  return (
    <>
      <ItemSection title={t('today.overdue')} items={agenda.overdue} now={now} />
      <ItemSection title={t('today.finished')} items={agenda.finished} now={now} />
    </>
  );
}
