// Builds the release bundles as Xcode and Gradle do. Arguments go to `react-native bundle`.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { z } from 'zod';
import { parseSettings } from '../src/native/phone/settings';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');
const ROOT_DIRECTORY = path.resolve(APP_DIRECTORY, '../..');
const FORBIDDEN_SOURCE = /^(dev|test|bench)\/|\.test\.tsx?$|node_modules\/react-(native-web|dom)\//;

const HERMESC_PATHS: Partial<Record<string, string>> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function resolvePackageFile(packageName: string, relativePath: string): string {
  const manifestPath = createRequire(import.meta.url).resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), relativePath);
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    cwd: APP_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function buildBundle(platform: string): string {
  const outputDirectory = path.join(APP_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  mkdirSync(outputDirectory, { recursive: true });
  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
    ...process.argv.slice(2),
  ]);
  return bundlePath;
}

/** Returns paths relative to the repository's root, with forward slashes. */
function listSources(bundlePath: string): string[] {
  const sourceMap = z.object({ sources: z.array(z.string()) }).parse(readJson(`${bundlePath}.map`));
  return sourceMap.sources.map(source =>
    path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
}

parseSettings(readJson(path.join(APP_DIRECTORY, 'settings.json')));

const host = `${process.platform}-${process.arch}`;
const hermescPath = HERMESC_PATHS[host];
if (!hermescPath) console.warn(`hermesc has no binary for ${host}, so no bytecode is built`);

for (const platform of ['ios', 'android']) {
  const bundlePath = buildBundle(platform);
  const sources = listSources(bundlePath);
  const forbiddenSources = sources.filter(source => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${platform} bundle contains development code:\n${forbiddenSources.join('\n')}`,
    );
  }
  console.log(
    `${platform}: ${sources.length} modules, ${formatFileSize(bundlePath)} of JavaScript`,
  );

  if (hermescPath) {
    const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
    runCommand(resolvePackageFile('hermes-compiler', `hermesc/${hermescPath}`), [
      ...['-emit-binary', '-O', '-output-source-map', '-w'],
      ...['-out', bytecodePath, bundlePath],
    ]);
    console.log(`${platform}: ${formatFileSize(bytecodePath)} of Hermes bytecode`);
  }
}
