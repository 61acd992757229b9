import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../../data/queries/read';
import { Section } from '../../../ui/layout';
import { List } from '../../../ui/list';
import { DoseRow } from '../dose-row';
import { NoNewsNotice } from './no-news-notice';
import { useRecentUnmarkedDoses } from './use-recent-unmarked-doses';

/** For the dashboard, whose dose tile already reports a read that failed or is not shared. */
export function UnmarkedDoses() {
  const { t } = useTranslation();
  const unmarkedDoses = getReadValue(useRecentUnmarkedDoses()) ?? [];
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
