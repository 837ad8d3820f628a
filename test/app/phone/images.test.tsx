import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { createFastImageModule } from '../support/nativeModules';

const FIRST_URI = 'https://review.example.com/media/first.jpg';
const SECOND_URI = 'https://review.example.com/media/second.jpg';

const fastImage = createFastImageModule();
NativeModules.FastImageViewModule = fastImage;
const { imageServices } = require('../../../src/device/phone/images');
const { CachedImage } = imageServices;

const getNativeView = () => screen.UNSAFE_getByType('FastImageView');

test.each([
  ['fastImageLoad', 'onLoad'],
  ['fastImageError', 'onError'],
])('the native %s event calls %s', (eventName, propName) => {
  const handlers = { [propName]: jest.fn() };
  render(<CachedImage uri={FIRST_URI} resizeMode="cover" {...handlers} />);
  fireEvent(getNativeView(), eventName, { nativeEvent: {} });
  expect(handlers[propName]).toHaveBeenCalledTimes(1);
});

test("a recycled cell gets a new native view, without the last asset's picture", () => {
  render(<CachedImage uri={FIRST_URI} resizeMode="cover" />);
  const firstView = getNativeView();
  screen.rerender(<CachedImage uri={SECOND_URI} resizeMode="cover" />);
  expect(getNativeView() === firstView).toBe(false);
});

test('clearing empties the memory and disk caches', async () => {
  await imageServices.clearImageCache();
  expect(fastImage.clearMemoryCache).toHaveBeenCalled();
  expect(fastImage.clearDiskCache).toHaveBeenCalled();
});
