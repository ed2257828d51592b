import type * as Plot from '@/components/chart/skia-plot';
import canvasKit from '@assets/canvaskit.wasm';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import axios from 'axios';
import { Asset } from 'expo-asset';

export async function startSkia(): Promise<typeof Plot> {
  // LoadSkiaWeb remembers a failure for good, so the long download is done
  // first, where it can be tried again.
  const { data } = await axios.get<Blob>(Asset.fromModule(canvasKit).uri, {
    responseType: 'blob'
  });
  const address = URL.createObjectURL(data);

  await LoadSkiaWeb({ locateFile: () => address });
  URL.revokeObjectURL(address);

  // Skia's modules read CanvasKit as they run, so they come after it. With
  // `import()`, the modules that the two chunks share would join the first load.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@/components/chart/skia-plot');
}
