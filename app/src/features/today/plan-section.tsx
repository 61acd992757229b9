import type { DayPlan } from '@steady/domain/routines/day-plan';
import { router } from 'expo-router';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import ListChecks from '@lucide/icons/icons/list-checks';
import Plus from '@lucide/icons/icons/plus';
import SlidersHorizontal from '@lucide/icons/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/layout';
import { createLazyComponent } from '../../ui/lazy-screen';
import { List, ListRow } from '../../ui/list';

const AdjustDaySheet = createLazyComponent(
  async () => (await import('../lazy-exports')).AdjustDaySheet,
);

export function PlanSection({ plan }: { plan: DayPlan }) {
  const { t } = useTranslation();
  const [isAdjusting, setIsAdjusting] = useState(false);
  return (
    <Section title={t('today.plan')}>
      <List>
        {plan.steps.length > 0 && (
          <ListRow
            icon={SlidersHorizontal}
            title={t('today.adjust.title')}
            detail={t('today.adjust.summary')}
            onPress={() => setIsAdjusting(true)}
          />
        )}
        <ListRow
          icon={Plus}
          title={t('today.task.add')}
          onPress={() => router.push('/tasks/new')}
        />
        <ListRow
          icon={CalendarDays}
          title={t('today.ahead.title')}
          detail={t('today.ahead.summary')}
          onPress={() => router.push('/ahead')}
        />
        <ListRow
          icon={ListChecks}
          title={t('routines.title')}
          onPress={() => router.push('/routines')}
        />
      </List>
      {isAdjusting && <AdjustDaySheet date={plan.date} onClose={() => setIsAdjusting(false)} />}
    </Section>
  );
}
