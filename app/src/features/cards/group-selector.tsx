import type { CardLibrary } from '@steady/domain/cards/card-library';
import ArrowLeft from '@lucide/icons/icons/arrow-left';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../ui/button';
import { SegmentedTabs } from '../../ui/fields/segmented-tabs';
import { Row } from '../../ui/layout';
import { useTheme } from '../../ui/theme/theme';
import { GroupSheet } from './group-sheet';
import { useSelectedGroup } from './use-selected-group';

const TAB_PADDING = 32;
const AVERAGE_GLYPH_WIDTH = 9;
/** Tabs that need more space than this would push the cards out of view. */
const MAX_TAB_ROWS = 1.5;

/** Tabs for a few groups; for many, one row that opens a list. */
export function GroupSelector({ library }: { library: CardLibrary }) {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const { width } = useWindowDimensions();
  const { group, previousGroup, selectGroup, selectPreviousGroup } = useSelectedGroup(library);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { groups } = library;
  if (groups.length === 1) return null;

  const tabsWidth = groups.reduce(
    (sum, { name }) => sum + TAB_PADDING + name.length * AVERAGE_GLYPH_WIDTH * textScale,
    0,
  );
  if (tabsWidth <= MAX_TAB_ROWS * width) {
    return (
      <SegmentedTabs
        label={t('cards.groups.title')}
        options={groups.map(({ id, name }) => ({ value: id, label: name }))}
        value={group.id}
        onChange={selectGroup}
      />
    );
  }
  return (
    <Row wrap>
      {group.id !== null && (
        <Button
          size="small"
          icon={ArrowLeft}
          label={t('common.back')}
          spokenLabel={t('cards.groups.backTo', { name: previousGroup.name })}
          onPress={selectPreviousGroup}
        />
      )}
      <Button
        grow={1}
        size="small"
        icon={ChevronDown}
        label={group.name}
        spokenLabel={t('cards.groups.current', { name: group.name })}
        onPress={() => setIsSheetOpen(true)}
        style={{ flexBasis: 150 * textScale }}
      />
      {isSheetOpen && (
        <GroupSheet
          groups={groups}
          selectedId={group.id}
          onSelect={selectGroup}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}
