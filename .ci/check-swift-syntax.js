// Usage: node check-swift-syntax.js TOOL_DIRECTORY FILE...
// TOOL_DIRECTORY holds the node_modules with tree-sitter and tree-sitter-swift.
const console = require('node:console');
const { readFileSync } = require('node:fs');
const { createRequire } = require('node:module');
const path = require('node:path');

const [toolDirectory, ...filePaths] = process.argv.slice(2);
const requireTool = createRequire(path.resolve(toolDirectory, 'package.json'));
const Parser = requireTool('tree-sitter');

function findInnermostError(node) {
  const child = node.children.find(({ hasError }) => hasError);
  return child ? findInnermostError(child) : node;
}

if (filePaths.length === 0) throw new Error('No Swift file was given: fileCount=0');

const parser = new Parser();
parser.setLanguage(requireTool('tree-sitter-swift'));
for (const filePath of filePaths) {
  const { rootNode } = parser.parse(readFileSync(filePath, 'utf8'));
  if (rootNode.hasError) {
    const { row, column } = findInnermostError(rootNode).startPosition;
    console.error(`${filePath}:${row + 1}:${column + 1}: Swift syntax error`);
    process.exitCode = 1;
  }
}
if (!process.exitCode) console.log(`Swift: no syntax errors in ${filePaths.length} files`);
