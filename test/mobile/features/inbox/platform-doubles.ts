// What the app's logic touches of react-native and expo-localization.

export const AppState = { addEventListener: () => ({ remove() {} }) };
export const getLocales = () => [{ languageTag: 'en-GB' }];
export const getCalendars = () => [{ firstWeekday: 2 }];
