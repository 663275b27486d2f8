// Usage: npm run licenses
// Rewrites the list on the Licenses screen from the packages in the release bundles.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  APP_DIRECTORY,
  buildBundle,
  OUTPUT_DIRECTORY,
  PLATFORMS,
  ROOT_DIRECTORY,
} from '../checkMobile/mobileTools';
import { findBundledPackages } from './bundledPackages';

interface LicenseSource {
  name: string;
  license: string;
  /** Relative to the repository root; null for a package that ships no license file. */
  textPath: string | null;
}

const TEXTS = 'dev/licenses/texts';

const NATIVE_SOURCES: LicenseSource[] = [
  { name: 'FFmpeg', license: 'LGPL-2.1-or-later', textPath: `${TEXTS}/ffmpeg.txt` },
  { name: 'libcurl', license: 'curl', textPath: `${TEXTS}/curl.txt` },
  { name: 'OpenSSL', license: 'Apache-2.0', textPath: `${TEXTS}/apache-2.0.txt` },
  { name: 'cpp-httplib', license: 'MIT', textPath: `${TEXTS}/cpp-httplib.txt` },
  { name: 'JSON for Modern C++', license: 'MIT', textPath: `${TEXTS}/nlohmann-json.txt` },
  { name: 'zlib', license: 'Zlib', textPath: `${TEXTS}/zlib.txt` },
  { name: 'Inter', license: 'OFL-1.1', textPath: 'apps/mobile/assets/fonts/OFL.txt' },
];

function describePackage(name: string, directory: string): LicenseSource {
  const manifestJson = readFileSync(join(ROOT_DIRECTORY, directory, 'package.json'), 'utf8');
  const { license } = JSON.parse(manifestJson) as { license: string };
  const fileName = readdirSync(join(ROOT_DIRECTORY, directory)).find((entry) =>
    /^licen[cs]e/i.test(entry),
  );
  return { name, license, textPath: fileName ? join(directory, fileName) : null };
}

/** Joins the lines of each paragraph, so that the text wraps at a phone's width. */
function readParagraphs(textPath: string): string {
  const paragraphs = readFileSync(join(ROOT_DIRECTORY, textPath), 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const modulePaths = PLATFORMS.flatMap(
  (platform) =>
    buildBundle({ name: 'release', platform, entryPath: 'apps/mobile/index.js' }).modulePaths,
);
const packageSources = [...findBundledPackages(modulePaths)]
  .sort()
  .map(([name, directory]) => describePackage(name, directory));
const licenses = [...NATIVE_SOURCES, ...packageSources].map(({ name, license, textPath }) => ({
  name,
  license,
  text: textPath
    ? readParagraphs(textPath)
    : `${name} is distributed under the ${license} license.`,
}));
// Metro defers a named import until its first use, but evaluates a default import at launch.
writeFileSync(
  join(APP_DIRECTORY, 'assets/licenses.json'),
  `${JSON.stringify({ licenses }, null, 2)}\n`,
);
