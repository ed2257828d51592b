// Words that people read or hear belong in the translations.
import i18next from 'eslint-plugin-i18next';

const WORDED =
  /^(aria-(label|valuetext)|alt|label|placeholder|title|subtitle|heading|detail|hint|message|error|confirm|cancel|body|text|[a-z]+(Label|Hint|Title|Text))$/;
const SPEAKING =
  /^(toast|offerUndo|showActions|chooseOne|announceForAccessibility)$/;

/** The pieces of text written out in an expression that can end up in its value. */
function literalsOf(node) {
  switch (node?.type) {
    case 'Literal':
      return typeof node.value === 'string' ? [node.value] : [];
    case 'TemplateLiteral':
      return [
        ...node.quasis.map(({ value }) => value.cooked),
        ...node.expressions.flatMap(literalsOf)
      ];
    case 'JSXExpressionContainer':
      return literalsOf(node.expression);
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(literalsOf);
    case 'LogicalExpression':
    case 'BinaryExpression':
      return ['&&', '||', '??', '+'].includes(node.operator)
        ? [node.left, node.right].flatMap(literalsOf)
        : [];
    default:
      return [];
  }
}

// The i18next rule sees text between tags, and cannot tell a label from a class name.
function noLiteralLabel(context) {
  function check(node) {
    if (literalsOf(node).some(text => /\p{L}/u.test(text))) {
      context.report({ node, message: 'Put these words in the translations.' });
    }
  }

  return {
    [`JSXAttribute[name.name=${WORDED}] > .value`]: check,
    [`ObjectExpression > Property:matches([key.name=${WORDED}], [key.value=${WORDED}]) > .value`]:
      check,
    [`AssignmentPattern[left.name=${WORDED}] > .right`]: check,
    [`VariableDeclarator[id.name=${WORDED}] > .init`]: check,
    ':matches(JSXElement, JSXFragment) > JSXExpressionContainer': check,
    'CallExpression[callee.name="joinDetails"] > .arguments': check,
    [`CallExpression:matches([callee.name=${SPEAKING}], [callee.property.name=${SPEAKING}])`]:
      call => check(call.arguments[0])
  };
}

export const wording = {
  files: ['apps/{mobile,watch}/src/**/*.{ts,tsx}'],
  ignores: ['apps/mobile/src/locales/**', 'apps/watch/src/words.ts'],
  plugins: {
    i18next,
    wording: { rules: { 'no-literal-label': { create: noLiteralLabel } } }
  },
  rules: {
    'i18next/no-literal-string': [
      'error',
      { words: { exclude: ['[^A-Za-z]+'] } }
    ],
    'wording/no-literal-label': 'error'
  }
};
