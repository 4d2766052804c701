import type { ClientRequest, IncomingMessage } from 'node:http';
import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import type { InlineConfig, ProxyOptions } from 'vite';

// `.web.*` comes first so that libraries find their own web builds. The app has no such files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** Moves the token from the WebSocket subprotocol to the header that the server reads. */
function setBearerHeader(proxyRequest: ClientRequest, request: IncomingMessage): void {
  const [protocol = '', token] = request.headers['sec-websocket-protocol']?.split(', ') ?? [];
  proxyRequest.setHeader('sec-websocket-protocol', protocol);
  proxyRequest.setHeader('authorization', `Bearer ${token}`);
}

/** The Vite configuration of the browser preview, which proxies `/api` to `apiUrl`. */
export function createPreviewConfig(apiUrl = ''): InlineConfig {
  const apiProxy: ProxyOptions = {
    target: apiUrl,
    ws: true,
    rewrite: path => path.replace(/^\/api/, ''),
    configure: proxy => proxy.on('proxyReqWs', setBearerHeader),
  };
  return {
    configFile: false,
    root: resolvePath('browser'),
    cacheDir: resolvePath('../.cache/vite'),
    logLevel: 'error',
    plugins: [react()],
    define: { global: 'globalThis', __DEV__: 'false' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
    server: { host: '127.0.0.1', proxy: { '/api': apiProxy } },
    build: {
      outDir: resolvePath('../.cache/preview'),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
    },
  };
}
