import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

const MIN_DESKTOP_WIDTH = 800;

const container = document.getElementById('phone') as HTMLElement;

if (window.innerWidth >= MIN_DESKTOP_WIDTH) {
  const { mountPreviewFrame } = await import('./panel/mountPreviewFrame');
  mountPreviewFrame(container);
} else {
  // Skia reads CanvasKit when it is imported, so the app is imported afterwards.
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  // The benchmark times a start from this mark.
  performance.mark('appImport');
  const { mountApp } = await import('./mountApp');
  mountApp(container);
}
