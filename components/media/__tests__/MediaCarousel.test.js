import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderScreen } from '../../../jest/render';
import { useSessionStore } from '../../../stores/sessionStore';
import { MediaCarousel } from '../MediaCarousel';

const item = (id, kind) => ({ id, kind, url: `/media/${id}`, width: 4, height: 3, durationSec: 7, description: '' });
const drawn = (type) => screen.UNSAFE_queryAllByType(type);

/** Returns the function that gives the same row other props, as a list does when it reuses one. */
function renderRow(firstProps) {
  const row = {};
  function Row() {
    const [props, setProps] = useState(firstProps);
    Object.assign(row, { setProps });
    return <MediaCarousel {...props} />;
  }
  const layOut = () =>
    act(() => {
      const frame = screen.UNSAFE_getByType(MediaCarousel).find((node) => node.props.onLayout);
      frame.props.onLayout({ nativeEvent: { layout: { width: 320, height: 240 } } });
    });
  renderScreen(Row);
  layOut();
  return (props) => {
    act(() => row.setProps(props));
    layOut();
  };
}

test('a covered photo is not loaded until tapped, and a reused row is covered again', async () => {
  const reuse = renderRow({ covered: true, media: [item('first', 'photo')] });
  expect(drawn('ExpoImage')).toHaveLength(0);
  fireEvent.press(await screen.findByRole('button', { name: /Contains nudity/ }));
  expect(drawn('ExpoImage')[0].props.source.uri).toMatch(/\/media\/first\?size=small$/);

  reuse({ covered: true, media: [item('second', 'photo')] });
  expect(drawn('ExpoImage')).toHaveLength(0);
});

test('a photo is fetched with the token in a header, and never written to disk', () => {
  useSessionStore.setState({ token: 'secret' });
  renderRow({ media: [item('photo', 'photo')] });
  expect(drawn('ExpoImage')[0].props).toMatchObject({
    cachePolicy: 'memory',
    source: { headers: { Authorization: 'Bearer secret' } },
  });
});

test('a clip plays, muted and with the token in a header, only while its row is active', () => {
  useSessionStore.setState({ token: 'secret' });
  const media = [item('clip', 'video')];
  const reuse = renderRow({ media, active: true });
  const { player } = drawn('VideoView')[0].props;
  expect(player).toMatchObject({
    muted: true,
    audioMixingMode: 'auto',
    source: { headers: { Authorization: 'Bearer secret' } },
  });
  expect(player.play).toHaveBeenCalled();

  reuse({ media, active: false });
  expect(drawn('VideoView')).toHaveLength(0);
});
