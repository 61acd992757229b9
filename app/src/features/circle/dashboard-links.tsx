import { hasAnyPermission } from '@steady/domain/access/access';
import { router } from 'expo-router';
import ChartColumn from '@lucide/icons/icons/chart-column';
import Lock from '@lucide/icons/icons/lock';
import { useTranslation } from 'react-i18next';
import type { Permission } from '@steady/domain/access/permissions';
import { useSubject } from '../../data/subject/subject';
import type { IconGlyph } from '../../ui/icon';
import { Section } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { TOPIC_ICONS } from './topic-icons';

const TOPIC_ROUTES = [
  { topic: 'routinesView', route: 'routines' },
  { topic: 'health', route: 'health' },
  { topic: 'supportDetails', route: 'profile' },
] as const;

interface SharedRouteRowProps {
  title: string;
  icon: IconGlyph;
  route: string;
  /** Any one of these opens the route. */
  permissions: Permission[];
}

function SharedRouteRow({ title, icon, route, permissions }: SharedRouteRowProps) {
  const { t } = useTranslation();
  const { access, basePath } = useSubject();
  if (!hasAnyPermission(access, permissions)) {
    return <ListRow icon={Lock} title={title} detail={t('common.notShared')} />;
  }
  return <ListRow icon={icon} title={title} onPress={() => router.push(`${basePath}/${route}`)} />;
}

export function DashboardLinks({ name }: { name: string }) {
  const { t } = useTranslation();
  return (
    <Section title={t('circle.dashboard.more', { name })}>
      <List>
        {TOPIC_ROUTES.map(({ topic, route }) => (
          <SharedRouteRow
            key={topic}
            title={t(`circle.topics.${topic}`)}
            icon={TOPIC_ICONS[topic]}
            route={route}
            permissions={[topic]}
          />
        ))}
        <SharedRouteRow
          title={t('circle.dashboard.insights')}
          icon={ChartColumn}
          route="insights"
          permissions={['routinesView', 'health', 'emotions', 'activity']}
        />
      </List>
    </Section>
  );
}
