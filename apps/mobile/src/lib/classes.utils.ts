import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

const merge = extendTailwindMerge({
  override: {
    theme: {
      text: [
        'display',
        'title',
        'heading',
        'subheading',
        'body',
        'small',
        'caption'
      ],
      radius: ['tight', 'input', 'card', 'sheet'],
      container: ['form', 'page']
    }
  }
});

/** Joins class names; of two that clash, the later wins. */
export function classes(...values: ClassValue[]): string {
  return merge(clsx(values));
}
