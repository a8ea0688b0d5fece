// Checks the native projects, compiles both release bundles and runs codegen, without a platform SDK.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkNativeProjects } from './nativeProjects.mjs';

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

// hermes-compiler ships no binary for other hosts.
const HERMESC_PATHS = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

/** Fails on syntax and regular expressions that Hermes does not support. */
const compileBytecode = bundlePath => {
  const host = `${process.platform}-${process.arch}`;
  if (!(host in HERMESC_PATHS)) {
    console.log(`hermesc: skipped on host=${host}`);
    return;
  }
  execFileSync(
    path.join('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[host]),
    ['-emit-binary', '-O0', '-w', '-out', `${bundlePath}.hbc`, bundlePath],
    { stdio: 'inherit' },
  );
};

const checkBundle = (platform, outputDirectory) => {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode also pass Hermes an unminified bundle.
    '--minify=false',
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

  compileBytecode(bundlePath);
  console.log(
    `${platform}: ${sources.length} modules, ${statSync(bundlePath).size} bytes`,
  );
};

checkNativeProjects();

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
