import { fileURLToPath } from 'node:url';
import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { createLogger, transformWithOxc } from 'vite';

const path = relative => fileURLToPath(new URL(relative, import.meta.url));

// Libraries keep their browser code in .web.js files.
const extensions = ['.web.js', '.js', '.mjs', '.json'];
const moduleTypes = { '.js': 'jsx' };

// Without it, the bottom sheet's backdrop ignores taps.
const worklets = () =>
  babel({
    include: /@gorhom[/\\]bottom-sheet/,
    exclude: /\0/,
    plugins: ['react-native-worklets/plugin'],
  });

// React Native keeps JSX in .js files, where Vite does not look for it.
const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: {
      id: {
        include: /[/\\](src|preview)[/\\].*\.js$/,
        exclude: /node_modules/,
      },
    },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

// Closing a page cuts its live socket, which the proxy would report with a stack.
function quietLogger() {
  const logger = createLogger('warn');
  const report = logger.error;
  logger.error = (message, options) => {
    if (!/ws proxy.*(ECONNRESET|EPIPE|ended by the other party)/s.test(message))
      report(message, options);
  };
  return logger;
}

/** Vite's settings for the browser preview. All but the preview's own files go to the server. */
export const previewConfig = ({ port, serverUrl }) => ({
  configFile: false,
  root: path('preview'),
  cacheDir: path('../.dev/vite'),
  logLevel: 'warn',
  customLogger: quietLogger(),
  plugins: [jsxInJs, react(), worklets()],
  define: {
    global: 'globalThis',
    __DEV__: String(process.env.NODE_ENV !== 'production'),
  },
  resolve: { extensions, alias: { 'react-native': 'react-native-web' } },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes,
      resolve: { extensions },
      plugins: [worklets()],
    },
  },
  build: {
    outDir: path('../build/preview'),
    emptyOutDir: true,
    minify: false,
    chunkSizeWarningLimit: 10_000,
    rolldownOptions: { moduleTypes },
  },
  server: {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: { '^/(api|dev|public)/': { target: serverUrl, ws: true } },
  },
  preview: { port },
});
