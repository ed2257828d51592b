import { programmesQuery } from '@/features/programmes/programmes.repository';
import { templatesQuery } from '@/features/templates/templates.repository';
import { useStoreQuery } from '@/providers/store-query';
import type { Programme } from '@ironcue/domain/records/programme';
import type { Template } from '@ironcue/domain/records/template';

export interface Assignable {
  templates: Template[];
  programmes: Programme[];
}

export function useAssignable(): Assignable | undefined {
  const templates = useStoreQuery(templatesQuery);
  const programmes = useStoreQuery(programmesQuery);

  return templates && programmes && { templates, programmes };
}
