// Given onPress, react-native-svg passes responder props on to the DOM, which
// logs errors; and unless it is null, it overwrites onClick.
export function pressedBy(onClick: () => void): object {
  return { onClick, onPress: null, cursor: 'pointer' };
}
