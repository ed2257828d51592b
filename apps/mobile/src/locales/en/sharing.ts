export const sharing = {
  title: 'Share workout',
  shareAs: 'Share as',
  picture: {
    name: 'Picture',
    share: 'Share picture',
    keep: 'Download picture',
    preview: 'Picture of {{name}}',
    failed: 'Couldn’t draw the picture. Try again, or share the text.'
  },
  text: { name: 'Text', share: 'Share text', keep: 'Copy text' },
  copied: 'Copied',
  best: 'New best',
  bests_one: '{{count, number}} new best',
  bests_other: '{{count, number}} new bests',
  withBest: '{{name}} 🏆',
  more_one: 'and {{count, number}} more exercise',
  more_other: 'and {{count, number}} more exercises',
  rpe: 'RPE {{rpe}}',
  topSet: 'Top set',
  brand: 'Ironcue',
  signature: 'Logged with Ironcue'
};
