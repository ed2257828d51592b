import { CODE_MAILS, writeCodeMail } from '@server/features/auth/code-mails';
import { layOutCodeMail } from '@server/lib/mail-layout';
import { expect, it } from 'vitest';

it.each(Object.entries(CODE_MAILS))(
  'says the same in both parts of the %s mail, and loads nothing',
  (_, mail) => {
    const { text, html } = writeCodeMail('sam@example.com', mail, '042917');

    expect(text).toContain('\n\n042917\n\n');
    expect(html).not.toMatch(/src=|href=|url\(/);

    for (const paragraph of text.split('\n\n')) {
      expect(html).toContain(`>${paragraph.replaceAll('"', '&quot;')}<`);
    }
  }
);

it('keeps markup in any of its words as text', () => {
  const words = '<img>';

  expect(
    layOutCodeMail({
      subject: words,
      instruction: words,
      code: words,
      notes: [words]
    }).html
  ).not.toContain(words);
});
