import { act, render, screen, within } from '@testing-library/react-native';
import { BackHandler, StyleSheet, Text } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Stage } from '../media/Stage';
import { PinnedBar } from '../PinnedBar';
import { ScrollBody } from '../ScrollBody';
import { Sheet } from '../Sheet';

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
const content = <Text>Content</Text>;

async function renderOnNotchedPhone(element) {
  render(<SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>);
  // The first icon loads its font.
  await act(async () => {});
}

/** The most of one padding that anything around the content has. */
function roomAround(padding) {
  const paddings = [];
  for (let node = screen.getByText('Content'); node; node = node.parent) {
    paddings.push(StyleSheet.flatten([node.props.style, node.props.contentContainerStyle])[padding] ?? 0);
  }
  return Math.max(...paddings);
}

test.each([
  ['a scrolling body', ScrollBody],
  ['a pinned bar', PinnedBar],
  ['a sheet', Sheet],
  ['a picture’s stage', Stage],
])('%s stays clear of the home bar', async (_, Part) => {
  await renderOnNotchedPhone(<Part onClose={() => {}}>{content}</Part>);
  expect(roomAround('paddingBottom')).toBeGreaterThanOrEqual(INSETS.bottom);
});

test('a picture’s stage stays clear of the status bar', async () => {
  await renderOnNotchedPhone(<Stage>{content}</Stage>);
  expect(roomAround('paddingTop')).toBe(INSETS.top);
});

test('a form scrolls clear of the keyboard, and its buttons answer the first tap while that is open', () => {
  render(<ScrollBody>{content}</ScrollBody>);
  const { bottomOffset, keyboardShouldPersistTaps } = screen.UNSAFE_getByType(KeyboardAwareScrollView).props;
  expect(bottomOffset).toBeGreaterThanOrEqual(44);
  expect(keyboardShouldPersistTaps).toBe('handled');
});

test('a sheet is drawn in a container that gives way to the keyboard', () => {
  render(<Sheet onClose={() => {}} />);
  const Container = screen.UNSAFE_root.find(({ props }) => props.containerComponent).props.containerComponent;
  render(<Container>{content}</Container>);
  const [avoiding] = screen.UNSAFE_getAllByType(KeyboardAvoidingView);
  expect(avoiding.props.behavior).toBe('padding');
  expect(within(avoiding).getByText('Content')).toBeOnTheScreen();
});

test('Android’s back button closes a sheet and not the screen under it, and only while the sheet is open', () => {
  const remove = jest.fn();
  const listen = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  const onClose = jest.fn();
  render(<Sheet onClose={onClose} />);
  const [event, handle] = listen.mock.lastCall;
  expect([event, handle()]).toEqual(['hardwareBackPress', true]);
  expect(onClose).toHaveBeenCalledTimes(1);
  screen.unmount();
  expect(remove).toHaveBeenCalled();
});
