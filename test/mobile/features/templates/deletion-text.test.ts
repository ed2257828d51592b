import { deletionText } from '@/features/templates/deletion-text.utils';
import { english } from '@/locales/en/english';
import { init } from 'i18next';
import { beforeAll, expect, it } from 'vitest';

beforeAll(async () => {
  await init({ lng: 'en', resources: { en: { translation: english } } });
});

const using = (name, templateId) => ({
  name,
  days: [{ templateId }, { templateId }]
});

it.each([
  ['', /^Workouts done from it stay/],
  ['A', /^The programme “A” uses it, .* stay in your history\.$/],
  ['AB', /^2 programmes use it: “A”, “B”\. /],
  ['ABCDEFG', /^7 programmes use it: “A”, .*“E” and 2 more\. /]
])('names the programmes (%s) that a deletion breaks', (names, text) => {
  const programmes = [...names].map(name => using(name, 'legs'));

  expect(deletionText('legs', [using('Other', 'push'), ...programmes])).toMatch(
    text
  );
});
