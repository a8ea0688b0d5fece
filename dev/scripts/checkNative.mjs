// Builds both release bundles and runs codegen. Neither needs a platform SDK.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const FORBIDDEN_DIRECTORIES = [
  'dev',
  'e2e',
  'node_modules/react-native-web',
  'node_modules/react-dom',
];

const runReactNative = args =>
  execFileSync('npx', ['react-native', ...args], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });

const checkBundle = (platform, outputDirectory) => {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_DIRECTORIES.some(directory =>
      path.resolve(source).startsWith(path.resolve(directory) + path.sep),
    ),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${platform} bundle contains development modules: ${forbiddenSources.join(', ')}`,
    );
  }
  console.log(
    `${platform}: ${sources.length} modules, ${statSync(bundlePath).size} bytes`,
  );
};

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'waypost-native-'));
try {
  checkBundle('android', outputDirectory);
  checkBundle('ios', outputDirectory);
  runReactNative([
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  console.log('codegen: passed');
} finally {
  rmSync(outputDirectory, { recursive: true });
}
