import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { getAnimatedStyle } from 'react-native-reanimated';

import { pressControl } from '../../../testing/interactions';
import { advanceTime, renderApp } from '../../../testing/renderApp';
import { ZoomablePhoto } from './ZoomablePhoto';

it('keeps a wide photo in view when it is dragged while zoomed', async () => {
  await renderApp({
    screen: 'PhotoViewer',
    params: { urls: ['http://api.test/media/1'], index: 0 },
  });
  const photo = within(screen.UNSAFE_getByType(ZoomablePhoto));
  fireEvent(photo.UNSAFE_getByType(Image), 'load', {
    nativeEvent: { source: { width: 1600, height: 400 } },
  });
  await pressControl('Zoom in');
  await advanceTime(500);

  const [, pan] = photo.UNSAFE_getByType(GestureDetector).props.gesture.toGestureArray();
  pan.handlers.onChange({ changeX: 100, changeY: 600 });
  await advanceTime(100);

  const content = photo
    .UNSAFE_getAllByType(Animated.View)[0]
    .find(node => node.props.jestAnimatedStyle);
  expect(getAnimatedStyle(content).transform).toEqual([
    { translateX: 100 },
    { translateY: 0 },
    { scale: 2.5 },
  ]);
});
