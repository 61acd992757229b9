import type { PictureRef } from '@steady/domain/fields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useViewer } from '../../data/subject/viewer';
import { SegmentedTabs } from '../../ui/fields/segmented-tabs';
import { TextField } from '../../ui/fields/text-field';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme/theme';
import { Touchable } from '../../ui/touchable';
import { useAnnouncement } from '../../ui/use-announcement';
import { PhotoButtons } from './photo-buttons';
import { Picture } from './picture';
import {
  listPictures,
  PICTURE_CATEGORIES,
  searchPictures,
  type PictureCategory,
} from './picture-search';

const MIN_CELL_WIDTH = 120;
const MAX_COLUMN_COUNT = 4;

interface PicturePickerProps {
  onPick: (picture: PictureRef) => void;
  onClose: () => void;
}

export function PicturePicker({ onPick, onClose }: PicturePickerProps) {
  const { t } = useTranslation();
  const { language } = useViewer().preferences;
  const { textScale } = useTheme();
  const { width, height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<PictureCategory>('selfCare');

  const isSearching = query.trim() !== '';
  const pictures = isSearching ? searchPictures(query, language) : listPictures(category, language);
  useAnnouncement(pictures.length === 0 ? t('pictures.noResults') : undefined);
  const columnCount = Math.max(
    1,
    Math.floor(Math.min(width / MIN_CELL_WIDTH, MAX_COLUMN_COUNT) / textScale),
  );

  return (
    <Sheet title={t('pictures.choose')} closeLabel={t('common.cancel')} onClose={onClose}>
      <PhotoButtons size="picture" onPicked={(imageId) => onPick({ kind: 'image', imageId })} />
      <TextField
        label={t('pictures.search')}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={query}
        onChange={setQuery}
      />
      {/* The sheet keeps its height, so the search field stays in place as the results change. */}
      <Column style={{ minHeight: height * 0.75 }}>
        {!isSearching && (
          <SegmentedTabs
            label={t('pictures.category')}
            options={PICTURE_CATEGORIES.map((value) => ({
              value,
              label: t(`pictures.categories.${value}`),
            }))}
            value={category}
            onChange={setCategory}
          />
        )}
        {pictures.length === 0 && <Text role="status">{t('pictures.noResults')}</Text>}
        <View style={{ flexDirection: 'row', flexWrap: 'wrap' }}>
          {pictures.map(({ name, label }) => (
            <Touchable
              key={name}
              label={label}
              onPress={() => onPick({ kind: 'bundled', name })}
              style={{
                width: `${99.9 / columnCount}%`,
                alignItems: 'center',
                gap: 4,
                paddingVertical: 8,
              }}
            >
              <Picture picture={{ kind: 'bundled', name }} size={56} />
              <Text centered variant="secondary" color="foreground">
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      </Column>
    </Sheet>
  );
}
