import type { LinkedPerson } from '@steady/domain/api/circle';
import { foldText } from '@steady/domain/fold-text';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/join-details';
import { useFormatter } from '../../i18n/use-formatter';
import { Avatar } from '../../ui/avatar';
import { SegmentedTabs } from '../../ui/fields/segmented-tabs';
import { TextBox } from '../../ui/fields/text-field';
import { Column, Row, TwoColumns } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { useOpenAlerts } from '../alerts/use-open-alerts';
import { formatPersonPath } from './person-path';
import { useFormatAge } from './use-format-age';
import { useUnmarkedDoses } from './use-unmarked-doses';

/** A shorter list fits on a phone's screen. */
export const MIN_LONG_LIST_LENGTH = 8;
const CONTROL_STYLE = { flexGrow: 1, flexShrink: 1, flexBasis: 320 };

export function PeopleList({ people }: { people: LinkedPerson[] }) {
  const { t, i18n } = useTranslation();
  const { isWide } = useTheme();
  const formatAge = useFormatAge();
  const { formatInstantTime } = useFormatter();
  const unmarkedDoses = useUnmarkedDoses();
  const [query, setQuery] = useState('');
  const [isFilteredByDose, setIsFilteredByDose] = useState(false);
  const isLong = people.length >= MIN_LONG_LIST_LENGTH;
  const canMarkDoses = people.some(({ permissions }) => permissions.includes('recordDoses'));
  const alertingIds = new Set(useOpenAlerts().map(({ ownerId }) => ownerId));

  // Undefined while the doses are unknown, so that a failed read never shows as "none".
  const peopleWithDose = unmarkedDoses && people.filter(({ id }) => unmarkedDoses.has(id));
  const hasDoseFilter = isLong && canMarkDoses && !!peopleWithDose;
  const candidates = hasDoseFilter && isFilteredByDose ? peopleWithDose : people;
  const getRank = ({ id }: LinkedPerson) => (alertingIds.has(id) ? 0 : 1);
  const matches = candidates
    .filter(({ name, displayName }) => foldText(`${name} ${displayName}`).includes(foldText(query)))
    .sort((a, b) => getRank(a) - getRank(b) || a.name.localeCompare(b.name, i18n.language));
  const emptyText = t(
    candidates.length === 0 ? 'circle.people.noUnmarkedDose' : 'circle.people.noMatch',
  );
  useAnnouncement(matches.length === 0 ? emptyText : undefined);

  function describePerson({ id, lastSyncAt }: LinkedPerson): string {
    const dose = unmarkedDoses?.get(id);
    return joinDetails(
      alertingIds.has(id) && t('circle.people.openAlert'),
      dose && t('circle.people.unmarkedDose', { time: formatInstantTime(dose.dueAt, dose.zone) }),
      lastSyncAt === null
        ? t('circle.caregivers.linked')
        : t('circle.people.lastNews', { age: formatAge(lastSyncAt) }),
    );
  }

  const renderList = (listedPeople: LinkedPerson[]) =>
    listedPeople.length > 0 && (
      <List>
        {listedPeople.map((person) => (
          <ListRow
            key={person.id}
            leading={<Avatar name={person.name} />}
            title={person.name}
            detail={describePerson(person)}
            onPress={() => router.push(formatPersonPath({ ownerId: person.id }))}
          />
        ))}
      </List>
    );
  const middleIndex = Math.ceil(matches.length / 2);

  return (
    <>
      {(isLong || query !== '') && (
        <Row wrap>
          <TextBox
            label={t('circle.people.search')}
            placeholder={t('circle.people.search')}
            inputMode="search"
            autoCorrect={false}
            value={query}
            onChange={setQuery}
            style={CONTROL_STYLE}
          />
          {hasDoseFilter && (
            <Column style={CONTROL_STYLE}>
              <SegmentedTabs
                label={t('circle.people.filter')}
                options={[
                  { value: false, label: t('circle.people.everyone', { count: people.length }) },
                  {
                    value: true,
                    label: t('circle.people.withUnmarkedDose', { count: peopleWithDose.length }),
                  },
                ]}
                value={isFilteredByDose}
                onChange={setIsFilteredByDose}
              />
            </Column>
          )}
        </Row>
      )}
      {matches.length === 0 && <Text role="status">{emptyText}</Text>}
      {isLong && isWide ? (
        <TwoColumns
          first={renderList(matches.slice(0, middleIndex))}
          second={renderList(matches.slice(middleIndex))}
        />
      ) : (
        renderList(matches)
      )}
    </>
  );
}
