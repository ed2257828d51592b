/* global afterEach, expect */
const { format } = require('node:util');

// The store and the sync engine update screens in their own time.
const EXPECTED = /not wrapped in act|not configured to support act/;

const errors = [];

console.error = (...parts) => {
  const message = format(...parts);

  if (!EXPECTED.test(message)) {
    errors.push(message.slice(0, 600));
  }
};

afterEach(() => expect(errors.splice(0)).toEqual([]));
