export function pressedBy(onPress: () => void): object {
  return { onPress };
}
