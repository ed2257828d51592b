// A browser caches and decodes by itself, and expo-image would add 12 KB to the first load.
export { Image } from 'react-native';
