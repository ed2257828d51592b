export const social = {
  someone: 'Someone',
  you: 'You',
  handle: '@{{username}}',
  feed: {
    empty: 'Add friends to see their workouts.',
    quiet: 'Workouts that you and your friends share will show here.',
    addFriends: 'Add friends',
    refresh: 'Refresh',
    older: 'Show older workouts',
    offline: 'Offline',
    lastCopy: 'This is the feed as you last saw it.',
    notRefreshed: 'Not refreshed',
    friends_one: '{{count, number}} friend',
    friends_other: '{{count, number}} friends',
    requests_one: '{{count, number}} friend request',
    requests_other: '{{count, number}} friend requests',
    bests_one: '{{count, number}} best',
    bests_other: '{{count, number}} bests',
    trained: 'Trained {{day}}',
    open: 'Open your workout',
    like: 'Like',
    liked: 'Liked',
    byYou: 'you',
    likes_one: '{{count, number}} like',
    likes_other: '{{count, number}} likes',
    likedBy: 'Liked by {{who}}',
    likedByTwo: 'Liked by {{who}} and {{second}}',
    likedByMore_one: 'Liked by {{who}} and {{count, number}} other',
    likedByMore_other: 'Liked by {{who}} and {{count, number}} others'
  },
  friends: {
    title: 'Friends',
    username: 'Friend’s username',
    send: 'Send request',
    sent: 'Request sent to {{who}}',
    made: 'You and {{who}} are now friends',
    own: 'Your username',
    passOn: { share: 'Share', copy: 'Copy' },
    passOnLabel: { share: 'Share your username', copy: 'Copy your username' },
    invitation: 'Add me as a friend on Ironcue. My username is @{{username}}',
    copied: 'Username copied',
    groups: {
      received: 'Requests',
      sent: 'Waiting for an answer',
      friend: 'Your friends',
      blocked: 'Blocked'
    },
    none: 'No friends yet. Ask for their username, or pass yours on.',
    menu: 'Actions for {{who}}',
    accept: { label: 'Accept', spoken: 'Accept {{who}}' },
    decline: { label: 'Decline', spoken: 'Decline {{who}}' },
    cancel: { label: 'Cancel', spoken: 'Cancel the request to {{who}}' },
    unblock: { label: 'Unblock', spoken: 'Unblock {{who}}' },
    unfriend: {
      confirm: 'Unfriend',
      title: 'Unfriend {{who}}?',
      message:
        'You’ll stop seeing each other’s workouts, and the likes between you are removed. They aren’t told.'
    },
    block: {
      confirm: 'Block',
      title: 'Block {{who}}?',
      message:
        'They won’t see your workouts, and their requests won’t reach you. They aren’t told.'
    },
    blockSomeone: 'Block someone',
    blockUsername: 'Username to block'
  },
  sharing: {
    title: 'Sharing',
    friends: 'Share with friends',
    seen: 'They see only its date, duration, sets, volume and number of bests.',
    offline:
      'You’re offline. A change reaches your friends once you’re back online.',
    outside: 'Share to other apps',
    outsideDetail: 'As a picture or as text'
  }
} as const;
