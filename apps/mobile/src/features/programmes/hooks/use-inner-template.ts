import { problemText } from '@/lib/failure.utils';
import {
  templateSchema,
  type Template
} from '@ironcue/domain/records/template';
import {
  draftOf,
  templateOf,
  type TemplateDraft
} from '@ironcue/domain/templates/draft';
import { useRef, useState } from 'react';

export interface InnerTemplateOptions {
  /** Its name stands in while the typed one is unfit to save. */
  template: Template;
  isNew?: boolean;
  /** Hears each edit, so that closing the sheet loses nothing. */
  onChange(template: Template): void;
}

interface InnerTemplate {
  draft: TemplateDraft;
  nameError: string | undefined;
  edit(change: (draft: TemplateDraft) => TemplateDraft): void;
}

/** A template that is edited inside a programme's draft. */
export function useInnerTemplate({
  template,
  isNew,
  onChange
}: InnerTemplateOptions): InnerTemplate {
  const nameSchema = templateSchema.shape.name;
  const [draft, setDraft] = useState(() =>
    draftOf(isNew ? { ...template, name: '' } : template)
  );
  const latest = useRef(draft);
  const issue = nameSchema.safeParse(draft.name).error?.issues[0];

  return {
    draft,
    nameError:
      issue && draft.name.trim() ? problemText(issue.message) : undefined,
    edit(change) {
      const next = change(latest.current);

      latest.current = next;
      setDraft(next);
      onChange({
        id: template.id,
        name: nameSchema.safeParse(next.name).data ?? template.name,
        items: templateOf(next).items
      });
    }
  };
}
