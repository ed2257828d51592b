// The sheet's own input only tracks the phone's keyboard, and throws on blur here.
export { TextInput as SheetTextInput } from 'react-native';
