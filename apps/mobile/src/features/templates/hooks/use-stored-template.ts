import { templateQuery } from '@/features/templates/templates.repository';
import { useStoreQuery } from '@/providers/store-query';
import type { Template } from '@ironcue/domain/records/template';

/** Null if there is none; undefined until that is known. */
export function useStoredTemplate(
  id: string | null
): Template | null | undefined {
  return useStoreQuery(templateQuery(id));
}
