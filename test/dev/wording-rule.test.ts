import { wording } from '@dev/lint/wording.mjs';
import { Linter } from 'eslint';
import { expect, it } from 'vitest';

const JSX = { parserOptions: { ecmaFeatures: { jsx: true } } };

function faults(code: string, file = 'apps/mobile/src/part.tsx') {
  return new Linter()
    .verify(code, { ...wording, languageOptions: JSX }, file)
    .map(({ ruleId }) => ruleId);
}

it.each([
  '<Text>Start</Text>',
  '<Text>OK</Text>',
  "<Text>{done ? 'Done' : t('next')}</Text>",
  '<Text>{`${count} sets`}</Text>',
  '<Button label="Start" />',
  '<View aria-label={name + " done"} />',
  "<View accessibilityHint={hint ?? 'Opens it'} />",
  '<Field placeholder="search" />',
  '<Screen header={<PageHeader title="Inbox" />} />',
  "<Section action={{ 'aria-label': 'See all' }} />",
  "openSheet({ title: 'Rest' })",
  "toast('Saved')",
  "joinDetails(name, late && 'overdue')"
])('refuses %s, on the phone and the watch', code => {
  const refusal = [expect.stringContaining('/no-literal-')];

  expect(faults(code)).toEqual(refusal);
  expect(faults(code, 'apps/watch/src/part.tsx')).toEqual(refusal);
});

it.each([
  '<Text className="flex-1" role="heading">{t(`tabs.${name}`)}</Text>',
  '<Field placeholder="0:00" label={t("time")} />',
  "<Text>{kind === 'warmup' && '–'} · </Text>"
])('allows %s', code => {
  expect(faults(code)).toEqual([]);
});
