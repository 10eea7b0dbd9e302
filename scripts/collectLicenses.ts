import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

export interface LicenseEntry {
  name: string;
  license: string;
  /** Separate strings, because the bytecode stores a paragraph that many licences share only once. */
  paragraphs: string[];
}

interface PackageManifest {
  license?: string;
  dependencies?: Record<string, string>;
}

/** The dependencies of these packages are mostly build tools. Only the listed ones reach the app. */
const SHIPPED_DEPENDENCIES: Record<string, string[]> = {
  expo: [
    '@expo/devtools',
    '@ungap/structured-clone',
    'expo-keep-awake',
    'expo-modules-core',
    'whatwg-url-minimum',
  ],
  'react-native': [
    '@babel/runtime',
    '@react-native/assets-registry',
    '@react-native/js-polyfills',
    '@react-native/normalize-colors',
    '@react-native/virtualized-lists',
    'abort-controller',
    'base64-js',
    'flow-enums-runtime',
    'memoize-one',
    'metro-runtime',
    'nullthrows',
    'promise',
    'regenerator-runtime',
    'scheduler',
    'stacktrace-parser',
    'whatwg-fetch',
  ],
  '@expo/devtools': [],
  '@shopify/react-native-skia': ['react-reconciler'],
  'react-native-worklets': [],
};

const BUILD_TOOL_PATTERN = /^(@types\/|@expo\/(?!devtools$)|expo-dev-client$)/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')) as PackageManifest;
}

function findPackageDirectory(name: string, fromDirectory: string): string {
  const candidate = join(fromDirectory, 'node_modules', name);
  if (existsSync(candidate)) return candidate;
  if (dirname(fromDirectory) === fromDirectory) throw new Error(`Package "${name}" is not installed`);
  return findPackageDirectory(name, dirname(fromDirectory));
}

/** Reads the package's licence files, with each paragraph on one line so that it wraps on a phone. */
function readLicenseParagraphs(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map((entry) => entry.name)
    .sort()
    .flatMap((fileName) => readFileSync(join(directory, fileName), 'utf8').split(/\n\s*\n/))
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}

/** Returns the licences of the production dependencies of the project at `rootDirectory`, by name. */
export function collectLicenses(rootDirectory: string): LicenseEntry[] {
  const entries = new Map<string, LicenseEntry>();

  function addPackages(names: string[], fromDirectory: string): void {
    for (const name of names) {
      if (entries.has(name) || BUILD_TOOL_PATTERN.test(name)) continue;
      const directory = findPackageDirectory(name, fromDirectory);
      const { license = 'See the licence text', dependencies = {} } = readManifest(directory);
      const paragraphs = readLicenseParagraphs(directory);
      entries.set(name, {
        name,
        license,
        paragraphs: paragraphs.length > 0 ? paragraphs : [`https://spdx.org/licenses/${license}.html`],
      });
      addPackages(SHIPPED_DEPENDENCIES[name] ?? Object.keys(dependencies), directory);
    }
  }

  addPackages(Object.keys(readManifest(rootDirectory).dependencies ?? {}), rootDirectory);
  return [...entries.values()].sort((first, second) => (first.name < second.name ? -1 : 1));
}
