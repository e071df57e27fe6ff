/** Writes assets/licenses.json for the packages in the bundles of `npm run check:bundles`. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/.][^/]*/;

const readJson = filePath => JSON.parse(readFileSync(filePath, 'utf8'));

/** Joins hard-wrapped lines, so that the text flows on a narrow screen. */
const readLicenseText = filePath =>
  readFileSync(filePath, 'utf8')
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map(paragraph => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');

function describePackage(directory) {
  const { name, license } = readJson(path.join(directory, 'package.json'));
  const fileName = readdirSync(directory).find(entry =>
    /^licen[cs]e/i.test(entry),
  );
  const text = fileName
    ? readLicenseText(path.join(directory, fileName))
    : `Licensed under ${license}.`;
  return { name, license, text };
}

const directories = ['android', 'ios']
  .flatMap(platform => readJson(`build/bundles/${platform}.js.map`).sources)
  .map(
    source =>
      PACKAGE_DIRECTORY_PATTERN.exec(source.replaceAll(path.sep, '/'))?.[0],
  )
  .filter(Boolean);
const entries = [
  {
    name: 'Reddit Sans',
    license: 'OFL-1.1',
    text: readLicenseText('assets/fonts/OFL.txt'),
  },
  ...[...new Set(directories)].map(describePackage),
];
const uniqueEntries = [
  ...new Map(entries.map(entry => [entry.name, entry])).values(),
];
uniqueEntries.sort((first, second) =>
  first.name.localeCompare(second.name, 'en'),
);
writeFileSync(
  'assets/licenses.json',
  `${JSON.stringify(uniqueEntries, null, 2)}\n`,
);
