import type { LinkedPerson } from '@steady/domain/api/circle';
import { foldText } from '@steady/domain/fold-text';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/join-details';
import { useFormatter } from '../../i18n/use-formatter';
import { Avatar } from '../../ui/avatar';
import { TextBox } from '../../ui/fields/text-field';
import { List, ListRow } from '../../ui/list';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { useOpenAlerts } from '../alerts/use-open-alerts';
import { formatPersonPath } from './person-path';
import { useFormatAge } from './use-format-age';
import { useUnmarkedDoses } from './use-unmarked-doses';

/** A shorter list fits on a phone's screen. */
const MIN_PEOPLE_FOR_SEARCH = 8;

export function PeopleList({ people }: { people: LinkedPerson[] }) {
  const { t, i18n } = useTranslation();
  const formatAge = useFormatAge();
  const { formatInstantTime } = useFormatter();
  const unmarkedDoses = useUnmarkedDoses();
  const [query, setQuery] = useState('');
  const alertingIds = new Set(useOpenAlerts().map(({ ownerId }) => ownerId));
  const getRank = ({ id }: LinkedPerson) => (alertingIds.has(id) ? 0 : 1);
  const matches = people
    .filter(({ name }) => foldText(name).includes(foldText(query)))
    .sort((a, b) => getRank(a) - getRank(b) || a.name.localeCompare(b.name, i18n.language));
  useAnnouncement(matches.length === 0 ? t('circle.people.noMatch') : undefined);

  function describeLastSync({ lastSyncAt }: LinkedPerson): string {
    if (lastSyncAt === null) return t('circle.caregivers.linked');
    return t('circle.people.lastNews', { age: formatAge(lastSyncAt) });
  }

  function describeUnmarkedDose({ id }: LinkedPerson): string | undefined {
    const dose = unmarkedDoses.get(id);
    if (!dose) return undefined;
    return t('circle.people.unmarkedDose', { time: formatInstantTime(dose.dueAt, dose.zone) });
  }

  function describePerson(person: LinkedPerson): string {
    if (alertingIds.has(person.id)) return t('circle.people.openAlert');
    return joinDetails(describeUnmarkedDose(person), describeLastSync(person));
  }

  return (
    <>
      {(people.length >= MIN_PEOPLE_FOR_SEARCH || query !== '') && (
        <TextBox
          label={t('circle.people.search')}
          placeholder={t('circle.people.search')}
          inputMode="search"
          autoCorrect={false}
          value={query}
          onChange={setQuery}
        />
      )}
      {matches.length === 0 ? (
        <Text role="status">{t('circle.people.noMatch')}</Text>
      ) : (
        <List>
          {matches.map((person) => (
            <ListRow
              key={person.id}
              leading={<Avatar name={person.name} />}
              title={person.name}
              detail={describePerson(person)}
              onPress={() => router.push(formatPersonPath({ ownerId: person.id }))}
            />
          ))}
        </List>
      )}
    </>
  );
}
