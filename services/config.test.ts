import { readAppConfig } from './config';

test('a missing variable is named', () => {
  expect(readAppConfig).toThrow(/EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN/);
});
