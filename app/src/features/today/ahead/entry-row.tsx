import { router } from 'expo-router';
import { View } from 'react-native';
import { Panel } from '../../../ui/layout';
import { ListRow } from '../../../ui/list';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme/theme';
import { StepPicture } from '../../routines/step-picture';
import type { DayEntry } from './describe-day';

/** The width of a row's picture and the gap after it. */
const TEXT_INDENT = 52;

export function EntryRow({ entry }: { entry: DayEntry }) {
  const { isLargeText } = useTheme();
  const { title, detail, picture, stepIndex, note, path } = entry;
  return (
    <View>
      <ListRow
        title={title}
        detail={detail}
        leading={<StepPicture picture={picture} stepIndex={stepIndex} />}
        onPress={path ? () => router.push(path) : undefined}
      />
      {note !== null && (
        <Panel
          tone="notice"
          style={{
            alignSelf: 'flex-start',
            marginLeft: isLargeText ? 0 : TEXT_INDENT,
            marginTop: -4,
            marginBottom: 12,
            paddingHorizontal: 12,
            paddingVertical: 4,
          }}
        >
          <Text variant="label" color="foreground">
            {note}
          </Text>
        </Panel>
      )}
    </View>
  );
}
