import { Field } from '@/components/ui/field';
import { ItemList } from '@/features/templates/components/item-list';
import { useItemEdits } from '@/features/templates/hooks/use-item-edits';
import type { TemplateDraft } from '@ironcue/domain/templates/draft';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  draft: TemplateDraft;
  nameError?: string;
  /** Applies a change to the latest draft, as a state setter does. */
  edit(change: (draft: TemplateDraft) => TemplateDraft): void;
}

/** Edits a draft and stores nothing. Fills a `<Screen scroll={false}>`. */
export function TemplateEditor({
  draft: { name, items },
  nameError,
  edit
}: Props): ReactNode {
  const { t } = useTranslation();
  const edits = useItemEdits(items, change =>
    edit(now => ({ ...now, items: change(now.items) }))
  );

  return (
    <>
      <Field
        label={t('templates.editor.name')}
        placeholder={t('templates.editor.nameExample')}
        enterKeyHint="done"
        className="px-4 pt-4 pb-2"
        value={name}
        error={nameError}
        onChangeText={typed => edit(now => ({ ...now, name: typed }))}
      />
      <ItemList items={items} edits={edits} />
    </>
  );
}
