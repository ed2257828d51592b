import type { Files, OutgoingFile } from '@/services/files/files';

// A browser gives no sign that a download has started.
const KEPT_MS = 60_000;

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');

  input.type = 'file';
  input.hidden = true;
  // Safari drops the events of an input that is not in the page.
  document.body.append(input);

  return new Promise<File | undefined>(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}

async function blobOf({ content, mediaType }: OutgoingFile): Promise<Blob> {
  const parts: BlobPart[] = [];

  if (content instanceof Uint8Array) {
    parts.push(content);
  } else {
    for await (const piece of content) {
      parts.push(new Blob([piece]));
    }
  }

  return new Blob(parts, { type: mediaType });
}

export function createPlatformFiles(): Files {
  return {
    hasShareSheet: false,
    async pick() {
      const file = await chooseFile();

      return file
        ? {
            name: file.name,
            size: file.size,
            read: async () => new Uint8Array(await file.arrayBuffer())
          }
        : null;
    },
    async share(file) {
      const link = document.createElement('a');

      link.href = URL.createObjectURL(await blobOf(file));
      link.download = file.name;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), KEPT_MS);
    },
    shareText: text => navigator.clipboard.writeText(text)
  };
}
