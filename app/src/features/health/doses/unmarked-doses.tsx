import { isRecentUnmarkedDose } from '@steady/domain/health/unmarked-doses';
import { getPeriodEndingOn } from '@steady/domain/time/local-date';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../../data/queries/read';
import { useSubjectTime } from '../../../data/subject/use-now';
import { Section } from '../../../ui/layout';
import { List } from '../../../ui/list';
import { DoseRow } from '../dose-row';
import { NoNewsNotice } from './no-news-notice';
import { useDoseHistory } from './use-dose-history';

/** For the dashboard, whose dose tile already reports a read that failed or is not shared. */
export function UnmarkedDoses() {
  const { t } = useTranslation();
  const { now, today } = useSubjectTime();
  const doses = getReadValue(useDoseHistory(getPeriodEndingOn(today, 2))) ?? [];
  const unmarkedDoses = doses.filter((dose) => isRecentUnmarkedDose(dose, now));
  if (unmarkedDoses.length === 0) return null;

  return (
    <Section title={t('circle.dashboard.unmarkedDoses')}>
      <NoNewsNotice doses={unmarkedDoses} />
      <List>
        {unmarkedDoses.map((dose) => (
          <DoseRow key={dose.id} dose={dose} />
        ))}
      </List>
    </Section>
  );
}
