export function ask(from, to) {
  return from.post('/friendships', { username: to.user.username });
}

/** Returns the friendship's path. */
export async function befriend(one, other) {
  const path = `/friendships/${(await ask(one, other)).body.id}`;

  await other.patch(path, { status: 'accepted' });

  return path;
}

export async function feedOf(account) {
  return (await account.get('/feed-items')).body.items;
}
