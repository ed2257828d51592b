import { templatesQuery } from '@/features/templates/templates.repository';
import { lastDoneQuery } from '@/features/today/today.repository';
import { useStoreQuery } from '@/providers/store-query';
import type { Template } from '@ironcue/domain/records/template';
import { findByName } from '@ironcue/domain/names';
import { useState } from 'react';

const SEARCHABLE_FROM = 12;

export interface ListedTemplate {
  template: Template;
  lastDone: string | undefined;
}

interface ListedTemplates {
  rows: ListedTemplate[] | undefined;
  searchable: boolean;
  query: string;
  setQuery(query: string): void;
}

export function useListedTemplates(): ListedTemplates {
  const templates = useStoreQuery(templatesQuery);
  const lastDone = useStoreQuery(lastDoneQuery);
  const [typed, setQuery] = useState('');
  const searchable = (templates?.length ?? 0) >= SEARCHABLE_FROM;
  const query = searchable ? typed : '';

  return {
    rows:
      templates &&
      findByName(templates, query).map(template => ({
        template,
        lastDone: lastDone?.get(template.id)
      })),
    searchable,
    query,
    setQuery
  };
}
