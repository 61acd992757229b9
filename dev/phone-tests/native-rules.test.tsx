import { render } from '@testing-library/react-native';
import { FlatList, Pressable, ScrollView, View } from 'react-native';
import { listNativeViolations } from './native-rules';

const list = <FlatList data={[]} renderItem={() => null} />;
const button = <Pressable role="button" />;

test.each([
  ['Text outside <Text>', <View>{0}</View>],
  ['Control that VoiceOver cannot reach', <View accessible>{button}</View>],
  ['Virtualized list inside a scroll view', <ScrollView>{list}</ScrollView>],
  ['Style value that only a browser supports', <View style={[{ height: '100vh' }]} />],
])('"%s" is detected', (expectedText, element) => {
  expect(listNativeViolations(render(element).toJSON())).toEqual([
    expect.stringContaining(expectedText),
  ]);
});
