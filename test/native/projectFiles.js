import plist from '@expo/plist';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { readdirSync, readFileSync } from 'node:fs';

const GENERATED_ENTRY = /^(\.|build$|Pods$|DerivedData$|xcuserdata$)/;

function walkDirectory(directory) {
  return readdirSync(directory, { withFileTypes: true })
    .filter(entry => !GENERATED_ENTRY.test(entry.name))
    .flatMap(entry => {
      const entryPath = `${directory}/${entry.name}`;
      return entry.isDirectory() ? walkDirectory(entryPath) : [entryPath];
    });
}

/** Lists the paths under `directory` that match `pattern`. Throws if there are none. */
export function listFiles(directory, pattern) {
  const filePaths = walkDirectory(directory).filter(filePath =>
    pattern.test(filePath),
  );
  if (filePaths.length === 0) {
    throw new Error(`No file under ${directory} matches ${pattern}`);
  }
  return filePaths.sort();
}

export const readText = filePath => readFileSync(filePath, 'utf8');

export const readSources = (directory, pattern) =>
  listFiles(directory, pattern).map(readText).join('\n');

export const readPlist = filePath => plist.parse(readText(filePath));

export const readXml = filePath =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    readText(filePath),
    'text/xml',
  );

export const findElements = (parent, tagName) =>
  Array.from(parent.getElementsByTagName(tagName));

/** Returns the distinct values of the first capture group of `pattern`, sorted. */
export const findCaptures = (text, pattern) =>
  [...new Set(Array.from(text.matchAll(pattern), match => match[1]))].sort();
