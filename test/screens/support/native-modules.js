/* global __dirname, jest */

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  __esModule: true,
  useBottomSheetScrollableCreator: () => require('react-native').ScrollView
}));

jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = require('node:crypto');

  return { randomUUID, getRandomBytes: randomBytes };
});

jest.mock('expo-linking', () => ({ createURL: path => `ironcue:/${path}` }));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB' }],
  getCalendars: () => [{ firstWeekday: 2, timeZone: 'Europe/London' }]
}));

// FlashList's own set-up file replaces the list with an export that it lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = height => () => ({ x: 0, y: 0, width: 390, height });

  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout'
    ),
    measureParentSize: box(600),
    measureFirstChildLayout: box(600),
    measureItemLayout: box(100)
  };
});

// Jest has no assets, so Skia gets one real font for every weight.
jest.mock('@shopify/react-native-skia/lib/module/skia/core/Data', () => ({
  loadData: async (_, make) =>
    make(
      global.SkiaApi.Data.fromBytes(
        jest
          .requireActual('node:fs')
          .readFileSync(
            `${__dirname}/../../../node_modules/@expo-google-fonts/instrument-sans/600SemiBold/InstrumentSans_600SemiBold.ttf`
          )
      )
    )
}));

// Jest has no import().
jest.mock('@/features/import/load-readers', () => ({
  loadReaders: async () =>
    jest.requireActual('@/features/import/readers/open-file')
}));
