import type { Mail } from '@server/services/mailer';
import escape from 'escape-html';

interface Words {
  subject: string;
  warning?: string;
  instruction: string;
  code: string;
  notes: string[];
}

/** The same words as text and as HTML. Styles are inline, as mail apps need, and nothing is fetched. */
export function layOutCodeMail({
  subject,
  warning,
  instruction,
  code,
  notes
}: Words): Omit<Mail, 'to'> {
  const smallPrint = notes.map(
    note =>
      `<p style="margin:12px 0 0;font-size:14px;color:#6b6460">${escape(note)}</p>`
  );
  const caution = warning
    ? `<p style="margin:0 0 16px;padding:12px 16px;border-left:4px solid #b83800;background:#f2ede8">${escape(warning)}</p>`
    : '';

  return {
    subject,
    text: [warning, instruction, code, ...notes].filter(Boolean).join('\n\n'),
    html: `<!doctype html>
<html lang="en">
<head><meta name="viewport" content="width=device-width"><title>${escape(subject)}</title></head>
<body style="margin:0;padding:24px 16px;background:#f2ede8">
<div style="max-width:440px;margin:auto;padding:24px;border:1px solid #ddd8d2;border-radius:16px;background:#fff;color:#1a1512;font:16px/1.5 system-ui,Helvetica,Arial,sans-serif">
<p style="margin:0;font-weight:bold;color:#b83800">Ironcue</p>
<h1 style="margin:8px 0 12px;font-size:22px;line-height:1.25">${escape(subject)}</h1>
${caution}<p style="margin:0">${escape(instruction)}</p>
<p style="margin:20px 0;padding:16px;border-radius:12px;background:#fff1e9;font-size:32px;font-weight:bold;letter-spacing:6px;text-align:center">${escape(code)}</p>
${smallPrint.join('\n')}
</div>
</body>
</html>`
  };
}
