// A browser scrolls to the focused field by itself.
export { ScrollView as FormScrollView } from 'react-native';
