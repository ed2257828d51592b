// Jest loads the whole app anew for each test file, which takes far longer
// than a test. So the flows that mock no module share this one.
import '@test/screens/support/open-app';

import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const FLOWS = join(__dirname, 'flows');

describe.each(readdirSync(FLOWS))('%s', file => {
  beforeAll(() => void jest.clearAllMocks());
  jest.requireActual(join(FLOWS, file));
});
