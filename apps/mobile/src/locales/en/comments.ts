export const comments = {
  title: 'Comments',
  field: 'Comment',
  toClient: 'Write to your client',
  toTrainer: 'Write to your trainer',
  send: 'Send comment',
  deleted: 'Former trainer',
  you: 'You',
  length: '{{length, number}} of {{limit, number}} characters',
  tooLong:
    'A comment can have up to {{limit, number}} characters. This one has {{length, number}}.'
} as const;
