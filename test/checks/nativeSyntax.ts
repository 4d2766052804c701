import { join } from 'node:path';
import { XMLValidator } from 'fast-xml-parser';
import plist from 'plist';
import { Language, Parser, type Node } from 'web-tree-sitter';
import { listNativeFiles, readText, ROOT_DIRECTORY } from './repository';

const GRAMMAR_FILE_PATTERNS = { swift: /\.swift$/, objc: /\.(h|m|mm)$/, kotlin: /\.kt$/ };

// No grammar covers Objective-C++, and this method is the only C++ in a module.
const CPP_METHOD_PATTERN = /^- \(std::shared_ptr<[^]*?^}/m;

function removeCppMethod(source: string): string {
  return source.replace(CPP_METHOD_PATTERN, method => method.replace(/[^\n]/g, ''));
}

function findErrorNodes(node: Node): Node[] {
  if (node.isError || node.isMissing) return [node];
  if (!node.hasError) return [];
  const errorNodes = node.children.flatMap(findErrorNodes);
  return errorNodes.length > 0 ? errorNodes : [node];
}

export async function checkSourceSyntax(): Promise<string[]> {
  await Parser.init();
  const parser = new Parser();
  const errors: string[] = [];
  for (const [grammar, filePattern] of Object.entries(GRAMMAR_FILE_PATTERNS)) {
    const grammarPath = join(
      ROOT_DIRECTORY,
      `node_modules/tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`,
    );
    parser.setLanguage(await Language.load(grammarPath));
    for (const path of listNativeFiles(filePattern)) {
      const { rootNode } = parser.parse(removeCppMethod(readText(path)));
      for (const { startPosition } of findErrorNodes(rootNode)) {
        errors.push(`${path}:${startPosition.row + 1}:${startPosition.column + 1}: syntax error`);
      }
    }
  }
  return errors;
}

export function checkXmlSyntax(): string[] {
  return listNativeFiles(/\.(xml|plist|entitlements|xcprivacy|storyboard|xcscheme)$/).flatMap(
    path => {
      const text = readText(path);
      const result = XMLValidator.validate(text);
      if (result !== true) return [`${path}:${result.err.line}: ${result.err.msg}`];
      try {
        if (text.includes('<plist')) plist.parse(text);
        return [];
      } catch (error) {
        return [`${path}: ${error}`];
      }
    },
  );
}
