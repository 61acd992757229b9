import type { Update } from '@steady/domain/alerts/update';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import BellRing from '@lucide/icons/icons/bell-ring';
import Heart from '@lucide/icons/icons/heart';
import ListChecks from '@lucide/icons/icons/list-checks';
import Pencil from '@lucide/icons/icons/pencil';
import Pill from '@lucide/icons/icons/pill';
import StickyNote from '@lucide/icons/icons/sticky-note';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../data/subject/subject';
import { joinDetails } from '../../i18n/join-details';
import { ListRow } from '../../ui/list';
import { usePersonName } from '../circle/use-person-name';
import { describeIntensity } from '../emotions/describe-entry';
import { useFormatInstant } from '../../i18n/use-format-instant';

const ICONS = {
  routine: ListChecks,
  routineChange: Pencil,
  dose: Pill,
  emotion: Heart,
  crisis: BellRing,
  note: StickyNote,
};

function describeUpdate(
  update: Update,
  t: TFunction,
  getName: (personId: string) => string,
): [title: string, detail: string] {
  switch (update.kind) {
    case 'routine':
      return [
        update.name,
        t('alerts.updates.steps', { done: update.doneCount, count: update.stepCount }),
      ];
    case 'routineChange': {
      const key = update.isPending ? 'alerts.updates.changePending' : 'alerts.updates.changed';
      return [update.name, t(key, { name: getName(update.authorId) })];
    }
    case 'dose':
      return [update.name, t(`alerts.updates.doses.${update.status}`)];
    case 'emotion': {
      const { emotion, intensity } = update;
      const detail = intensity ? describeIntensity(intensity, t) : t('alerts.updates.checkIn');
      return [t(`emotions.names.${emotion}`), detail];
    }
    case 'crisis':
      return [
        t('alerts.updates.crisis'),
        t(update.isResolved ? 'alerts.updates.crisisResolved' : 'alerts.updates.crisisOpen'),
      ];
    case 'note':
      return [t('alerts.updates.note', { name: getName(update.authorId) }), update.text];
  }
}

export function getUpdateKey({ kind, id }: Update): string {
  return `${kind}/${id}`;
}

export function UpdateRow({ update, omitsDay }: { update: Update; omitsDay?: boolean }) {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant({ omitsDay });
  const { viewAs } = useSubject();
  const [title, detail] = describeUpdate(update, t, usePersonName());
  const time = formatInstant(update.at);
  // After a note's own words, the time would read as part of them.
  const isNote = update.kind === 'note';
  const canOpen = update.kind === 'crisis' && !viewAs;
  return (
    <ListRow
      icon={ICONS[update.kind]}
      title={isNote ? joinDetails(title, time) : title}
      detail={isNote ? detail : joinDetails(detail, time)}
      onPress={canOpen ? () => router.push(`/alerts/${update.id}`) : undefined}
    />
  );
}
