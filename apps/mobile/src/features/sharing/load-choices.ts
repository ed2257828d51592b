import type * as Choices from '@/features/sharing/components/share-choices';

export function loadChoices(): Promise<typeof Choices> {
  return import('@/features/sharing/components/share-choices');
}
