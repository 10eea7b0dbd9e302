import { getDeviceLocale } from './deviceLocale';

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ uses24hourClock: false }],
  getLocales: () => [
    { languageTag: 'en-US', regionCode: 'US' },
    { languageTag: 'es-MX', regionCode: 'MX' },
  ],
}));

test('reports the first locale and the clock setting', () => {
  expect(getDeviceLocale()).toEqual({ languageTag: 'en-US', regionCode: 'US', uses24HourClock: false });
});
