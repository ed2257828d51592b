// What works in Node and Chromium but not on a phone.

function missingInHermes(object, ...properties) {
  return properties.map(property => ({
    ...(object && { object }),
    property,
    message: 'Hermes lacks it.'
  }));
}

function className(pattern, message, inside = '') {
  return {
    selector: `${inside}Literal[value=/(^|\\s)(${pattern})(\\s|$)/]`,
    message
  };
}

const ITERATOR_HELPERS =
  'map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find';

export const phoneTraps = {
  files: [
    'apps/{mobile,watch}/src/**/*.{ts,tsx}',
    'packages/domain/src/**/*.ts'
  ],
  ignores: ['**/*.web.*'],
  rules: {
    'no-restricted-globals': [
      'error',
      { name: 'crypto', message: 'Hermes lacks it: use expo-crypto.' }
    ],
    'no-restricted-properties': [
      'error',
      ...missingInHermes(null, 'toSorted'),
      ...missingInHermes('Object', 'groupBy'),
      ...missingInHermes('Map', 'groupBy'),
      ...missingInHermes('Array', 'fromAsync'),
      ...missingInHermes(
        'Intl',
        'PluralRules',
        'RelativeTimeFormat',
        'ListFormat',
        'Locale',
        'DisplayNames',
        'Segmenter',
        'DurationFormat'
      )
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]`,
        message: 'Hermes has no iterator helpers: spread into an array first.'
      },
      className(
        'leading-\\S+|font-sans',
        'Wrong on a phone: use a Text variant.'
      ),
      className(
        'tabular-nums',
        'Dropped on a phone: use <Text tabular>.',
        'JSXAttribute[name.name="className"] '
      ),
      className(
        'text-(center|right)',
        'Crashes an input on a phone: use its `numeric` prop.',
        'JSXOpeningElement[name.name=/^(TextEntry|TextInput)$/] '
      )
    ]
  }
};
