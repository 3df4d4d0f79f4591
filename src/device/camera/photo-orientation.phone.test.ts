import { Platform } from 'react-native';

import { isPhotoSideways } from './photo-orientation';

// The screen of Jest's presets is in portrait orientation.
const portraitPreview = { width: 390, height: 560 };

test('a portrait photo matches a portrait preview', () => {
  expect(isPhotoSideways({ width: 3000, height: 4000 }, portraitPreview)).toBe(false);
});

test('a landscape photo is sideways to a portrait preview', () => {
  expect(isPhotoSideways({ width: 4000, height: 3000 }, portraitPreview)).toBe(true);
});

test('an upright photo matches a low preview on a portrait screen', () => {
  const photo = { width: 3000, height: Platform.OS === 'ios' ? 2400 : 4000 };
  expect(isPhotoSideways(photo, { width: 375, height: 300 })).toBe(false);
});
