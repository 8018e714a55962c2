import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename } from 'node:path';
import { gzipSync } from 'node:zlib';
import subsetFont from 'subset-font';
import { generateSW } from 'workbox-build';
import { filesIn, inRoot, run, whenStale } from './project.mjs';

const require = createRequire(import.meta.url);
const output = inRoot('dist/web');

/** Cuts each icon font down to the glyphs whose names stand as strings in the source. */
async function subsetIconFonts(sources) {
  const strings = new Set(
    sources.flatMap((path) => readFileSync(path, 'utf8').match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? []),
  );
  for (const path of filesIn(output).filter((each) => each.endsWith('.ttf'))) {
    const family = basename(path).split('.')[0];
    const glyphs = require(`@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/${family}.json`);
    const used = Object.keys(glyphs).filter((name) => strings.has(name));
    writeFileSync(
      path,
      await subsetFont(readFileSync(path), String.fromCodePoint(...used.map((name) => glyphs[name]))),
    );
  }
}

/** The service worker holds the whole app, so it starts offline. The map library needs the network anyway. */
const writeServiceWorker = () =>
  generateSW({
    swDest: `${output}/service-worker.js`,
    globDirectory: output,
    globPatterns: [
      'index.html',
      '*.{webmanifest,ico,png}',
      '_expo/static/js/web/{index,__expo,__common}*.js',
      '**/*.{ttf,css}',
    ],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10 * 1024 ** 2,
    navigateFallback: 'index.html',
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });

function precompress() {
  for (const path of filesIn(output).filter((each) => /\.(js|css|ttf)$/.test(each))) {
    writeFileSync(`${path}.gz`, gzipSync(readFileSync(path), { level: 9 }));
  }
}

export async function buildWeb() {
  const sources = filesIn(inRoot('frontend/app'), inRoot('frontend/src'), inRoot('core/src'));
  const setUp = [
    'package-lock.json',
    'scripts',
    'frontend/assets',
    'frontend/public',
    'frontend/app.config.ts',
    'frontend/metro.config.js',
  ];
  await whenStale(
    inRoot('dist/web.stamp'),
    [...sources, ...filesIn(...setUp.map((path) => inRoot(path)))],
    async () => {
      console.log('Building the web app…');
      run('npx expo export --platform web --output-dir ../dist/web', {
        cwd: inRoot('frontend'),
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      });
      await subsetIconFonts(sources);
      await writeServiceWorker();
      precompress();
    },
  );
}
