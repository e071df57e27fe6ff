/**
 * Usage: node printSyntaxErrors.mjs <grammar> <file>...
 * Prints a JSON array of "file:line" locations. It runs in its own process because
 * web-tree-sitter uses dynamic imports, which Jest's sandbox does not support.
 */
import { readFileSync } from 'node:fs';
import { Language, Parser } from 'web-tree-sitter';

function findErrorLines(node) {
  if (!node.hasError) {
    return [];
  }
  const childLines = node.children.flatMap(findErrorLines);
  return childLines.length > 0 ? childLines : [node.startPosition.row + 1];
}

const [grammar, ...filePaths] = process.argv.slice(2);
await Parser.init();
const parser = new Parser();
parser.setLanguage(
  await Language.load(
    `node_modules/tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`,
  ),
);
const locations = filePaths.flatMap(filePath => {
  const { rootNode } = parser.parse(readFileSync(filePath, 'utf8'));
  return findErrorLines(rootNode).map(line => `${filePath}:${line}`);
});
console.log(JSON.stringify(locations));
