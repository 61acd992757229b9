import type { RecordOf } from '@steady/domain/records/record';
import { getValueAt } from '@steady/domain/schedule/timeline';
import { router } from 'expo-router';
import Lock from '@lucide/icons/icons/lock';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../data/subject/subject';
import { useZones } from '../../data/subject/subject-provider';
import { useCanWrite } from '../../data/subject/use-can-write';
import { useFormatter } from '../../i18n/use-formatter';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme/theme';
import { Picture } from '../pictures/picture';
import { describeEmotion, listEntryDetails } from './describe-entry';
import { EMOTION_PICTURES } from './emotion-pictures';

const PICTURE_SIZE = 40;
/** Aligns the details with the row's title. */
const DETAILS_INDENT = PICTURE_SIZE + 12;

export function EntryRow({ entry }: { entry: RecordOf<'emotionEntry'> }) {
  const { t } = useTranslation();
  const { basePath } = useSubject();
  const canEdit = useCanWrite('emotionEntry');
  const { formatDateTime, formatInstantTime } = useFormatter();
  const { isLargeText } = useTheme();
  const zone = getValueAt(useZones(), entry.at);
  const details = listEntryDetails(entry, t);
  const openEditor = () => router.push(`${basePath}/emotions/check-in?entryId=${entry.id}`);

  return (
    <>
      <ListRow
        title={describeEmotion(entry, t)}
        detail={formatInstantTime(entry.at, zone)}
        spokenDetail={formatDateTime(entry.at, zone, 'long')}
        leading={<Picture picture={EMOTION_PICTURES[entry.emotion]} size={PICTURE_SIZE} />}
        onPress={canEdit ? openEditor : undefined}
      />
      {(details.length > 0 || entry.onlyMe) && (
        <Column
          gap={4}
          style={{
            marginTop: -8,
            paddingBottom: 12,
            paddingLeft: isLargeText ? 0 : DETAILS_INDENT,
          }}
        >
          {details.map((line, index) => (
            <Text key={index} variant="secondary" color="foreground">
              {line}
            </Text>
          ))}
          {entry.onlyMe && (
            <Row gap={4}>
              <Icon glyph={Lock} size={16} color="mutedForeground" />
              <Text variant="label">{t('common.onlyMe')}</Text>
            </Row>
          )}
        </Column>
      )}
    </>
  );
}
