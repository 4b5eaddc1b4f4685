import { readFileSync } from 'node:fs';
import { Language, type Node, Parser } from 'web-tree-sitter';
import { runTool } from './runTool';

/** The grammar knows neither these macros nor the one method of C++ that each module has. */
const BEYOND_THE_GRAMMAR = /NS_ASSUME_NONNULL_\w+|^- \(std::shared_ptr[^}]+\}/gm;

function firstFault(node: Node): Node {
    const inner = node.children.find(child => child?.hasError);
    return inner ? firstFault(inner) : node;
}

// Finds syntax errors only: names and types need Apple's SDK.
runTool(async files => {
    await Parser.init();
    const parser = new Parser().setLanguage(
        await Language.load(require.resolve('tree-sitter-objc/tree-sitter-objc.wasm')),
    );
    const faults = files.flatMap(file => {
        const text = readFileSync(file, 'utf8').replace(BEYOND_THE_GRAMMAR, found => found.replace(/./g, ''));
        const root = parser.parse(text)?.rootNode;
        return root?.hasError ? [`${file}:${firstFault(root).startPosition.row + 1}: syntax error`] : [];
    });
    if (faults.length > 0) {
        throw new Error(faults.join('\n'));
    }
    console.log(`${files.length} files parsed`);
});
