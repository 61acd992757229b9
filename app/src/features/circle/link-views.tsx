import { useTranslation } from 'react-i18next';
import { useRemoteQuery } from '../../data/queries/use-remote-query';
import { Panel, Section } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { ReadView } from '../../ui/read-view';
import { Text } from '../../ui/text';
import { TOPIC_ICONS } from './topic-icons';
import { useFormatAge } from './use-format-age';

/** When a caregiver last looked at each topic. */
export function LinkViews({ linkId, name }: { linkId: string; name: string }) {
  const { t } = useTranslation();
  const formatAge = useFormatAge();
  const read = useRemoteQuery('listLinkViews', { linkId });

  return (
    <Section title={t('circle.link.lastLooked', { name })}>
      <ReadView read={read}>
        {({ views }) =>
          views.length === 0 ? (
            <Panel>
              <Text>{t('circle.link.notLooked', { name })}</Text>
            </Panel>
          ) : (
            <List>
              {views.map(({ topic, viewedAt }) => (
                <ListRow
                  key={topic}
                  icon={TOPIC_ICONS[topic]}
                  title={t(`circle.topics.${topic}`)}
                  detail={t('circle.link.looked', { age: formatAge(viewedAt) })}
                />
              ))}
            </List>
          )
        }
      </ReadView>
    </Section>
  );
}
