import type { Files, OutgoingFile } from '@/services/files/files';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

const OUTGOING = 'outgoing';
/** Where expo-document-picker puts its copies. */
const INCOMING = 'DocumentPicker';

// Android's chooser returns before the chosen app has read the file.
const KEPT_MS = Platform.OS === 'android' ? 10 * 60_000 : 0;

function discard(item: Directory | File): void {
  try {
    if (item.exists) {
      item.delete();
    }
  } catch {
    // The next start tries again.
  }
}

async function fill(
  file: File,
  content: OutgoingFile['content']
): Promise<void> {
  file.create({ intermediates: true });

  if (content instanceof Uint8Array) {
    return file.write(content);
  }

  for await (const piece of content) {
    file.write(piece, { append: true });
  }
}

export function createPlatformFiles(): Files {
  discard(new Directory(Paths.cache, OUTGOING));
  discard(new Directory(Paths.cache, INCOMING));

  return {
    hasShareSheet: true,
    async pick() {
      // Any type: providers label a CSV file in too many ways to list.
      const { assets } = await getDocumentAsync();
      const [asset] = assets ?? [];

      if (!asset) {
        return null;
      }

      const copy = new File(asset.uri);
      let bytes: Promise<Uint8Array> | undefined;

      return {
        name: asset.name,
        size: copy.size,
        read: () => (bytes ??= copy.bytes().finally(() => discard(copy)))
      };
    },
    async share({ name, mediaType, content }) {
      const folder = new Directory(Paths.cache, OUTGOING, randomUUID());
      const file = new File(folder, name);

      try {
        await fill(file, content);
        await shareAsync(file.uri, { mimeType: mediaType });
      } catch (error) {
        discard(folder);

        throw error;
      }

      setTimeout(() => discard(folder), KEPT_MS);
    },
    async shareText(message) {
      await Share.share({ message });
    }
  };
}
