import type { DayPlan } from '@steady/domain/routines/day-plan';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { AdjustDaySheet } from './adjust/adjust-day-sheet';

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
