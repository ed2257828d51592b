export function serverAddress(): string {
  return process.env.EXPO_PUBLIC_API_URL ?? location.origin;
}
