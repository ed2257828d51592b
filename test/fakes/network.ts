export function createFakeNetwork(online = true) {
  const listeners = new Set<(online: boolean) => void>();

  return {
    subscribe(listener: (online: boolean) => void) {
      listeners.add(listener);
      listener(online);

      return () => void listeners.delete(listener);
    },
    isOnline: () => online,
    setOnline(next: boolean) {
      online = next;
      listeners.forEach(listener => listener(online));
    }
  };
}
