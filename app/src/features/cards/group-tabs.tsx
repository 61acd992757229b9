import type { CardLibrary } from '@steady/domain/cards/card-library';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { SegmentedTabs } from '../../ui/fields/choice-field';
import { Column, Row } from '../../ui/layout';
import { GroupSheet } from './group-sheet';
import { useSelectedGroup } from './use-selected-group';

const MAX_TAB_COUNT = 6;

/** With many groups, the tabs hold the first two and the way back, and a sheet lists them all. */
export function GroupTabs({ library }: { library: CardLibrary }) {
  const { t } = useTranslation();
  const { group, previousGroup, selectGroup } = useSelectedGroup(library);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { groups } = library;
  if (groups.length === 1) return null;

  const hasOverflow = groups.length > MAX_TAB_COUNT;
  const tabGroups = hasOverflow
    ? groups.filter((other, index) => index < 2 || other === group || other === previousGroup)
    : groups;
  return (
    <Row wrap gap={4}>
      <Column style={{ flexGrow: 1, flexShrink: 1 }}>
        <SegmentedTabs
          label={t('cards.groups.title')}
          options={tabGroups.map(({ id, name }) => ({ value: id, label: name }))}
          value={group.id}
          onChange={selectGroup}
        />
      </Column>
      {hasOverflow && (
        <Button
          grow={1}
          size="small"
          label={t('cards.groups.all')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <GroupSheet groups={groups} onSelect={selectGroup} onClose={() => setIsSheetOpen(false)} />
      )}
    </Row>
  );
}
