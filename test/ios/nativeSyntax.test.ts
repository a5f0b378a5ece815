import fs from 'node:fs';
import Parser from 'web-tree-sitter';
import { listProjectFiles, readProjectFile, resolveProjectPath } from './projectFiles';

const SWIFT_PATHS = ['ios/Rackside', 'modules/rackside-native/ios'].flatMap(directory =>
  listProjectFiles(directory, '.swift').map(name => `${directory}/${name}`),
);
const RUBY_PATHS = ['Gemfile', 'ios/Podfile', 'modules/rackside-native/RacksideNative.podspec'];

async function createParser(language: string) {
  const grammarPath = `node_modules/tree-sitter-wasms/out/tree-sitter-${language}.wasm`;
  const parser = new Parser();
  parser.setLanguage(await Parser.Language.load(fs.readFileSync(resolveProjectPath(grammarPath))));
  return parser;
}

function listErrorLines(node: Parser.SyntaxNode): number[] {
  return node.isError || node.isMissing
    ? [node.startPosition.row + 1]
    : node.children.flatMap(listErrorLines);
}

let swiftParser: Parser;
let rubyParser: Parser;

beforeAll(async () => {
  await Parser.init();
  swiftParser = await createParser('swift');
  rubyParser = await createParser('ruby');
});

test('detects invalid Swift', () => {
  expect(listErrorLines(swiftParser.parse('func run( {').rootNode)).not.toEqual([]);
});

test.each(SWIFT_PATHS)('%s has no Swift syntax error', filePath => {
  expect(listErrorLines(swiftParser.parse(readProjectFile(filePath)).rootNode)).toEqual([]);
});

test.each(RUBY_PATHS)('%s has no Ruby syntax error', filePath => {
  expect(listErrorLines(rubyParser.parse(readProjectFile(filePath)).rootNode)).toEqual([]);
});
