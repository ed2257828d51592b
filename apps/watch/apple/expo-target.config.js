const { dark } = require('../../mobile/src/theme/colors.json');

const TONES = [
  'ember',
  'on-ember',
  'ember-ink',
  'quiet',
  'done',
  'caution',
  'alert',
  'rest'
];

module.exports = {
  type: 'watch',
  name: 'IroncueWatch',
  displayName: 'Ironcue',
  deploymentTarget: '10.0',
  icon: '../../mobile/assets/icon.png',
  frameworks: ['WatchConnectivity'],
  colors: Object.fromEntries(TONES.map(tone => [tone, dark[tone]]))
};
