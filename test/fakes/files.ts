import type { Files, PickedFile } from '@/services/files/files';

export interface FakeFiles extends Files {
  shared: { name: string; mediaType: string; content: string | Uint8Array }[];
  sharedTexts: string[];
  /** What the user picks next. With nothing offered, they back out. */
  offer(name: string, content: string | Uint8Array): void;
}

export async function joined(pieces: AsyncIterable<string>): Promise<string> {
  let text = '';

  for await (const piece of pieces) {
    text += piece;
  }

  return text;
}

export function createFakeFiles(): FakeFiles {
  const offered: PickedFile[] = [];
  const shared: FakeFiles['shared'] = [];
  const sharedTexts: string[] = [];

  return {
    hasShareSheet: true,
    shared,
    sharedTexts,
    offer(name, content) {
      const bytes =
        typeof content === 'string'
          ? new TextEncoder().encode(content)
          : content;

      offered.push({ name, size: bytes.length, read: async () => bytes });
    },
    pick: async () => offered.shift() ?? null,
    async share({ content, ...file }) {
      shared.push({
        ...file,
        content: content instanceof Uint8Array ? content : await joined(content)
      });
    },
    async shareText(text) {
      sharedTexts.push(text);
    }
  };
}
