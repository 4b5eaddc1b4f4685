import { type BlockNode, type InlineNode, MarkdownParser } from 'markdown-parser';

export type { BlockNode, InlineNode };

/** Past one of these a reply would hold the thread or overflow the stack, so it is shown as it is. */
const LENGTH_LIMIT = 40_000;
const DEPTH_LIMIT = 60;
const NODE_LIMIT = 10_000;
const PAIRING_LIMIT = 1_000_000;

/** Such as [¶3], [¶3, ¶5] and [¶3–5]. */
const CITATION = / ?\[(¶ ?\d[\d ¶,;–-]{0,60})\]/g;

/** The parser may try each mark of a paragraph against every other. */
function countPairings(text: string): number {
    return text.split('\n\n').reduce((count, paragraph) => count + (paragraph.match(/[*_[<]/g)?.length ?? 0) ** 2, 0);
}

function countNodes(tree: unknown, depth: number): number {
    if (typeof tree !== 'object' || tree === null) {
        return 0;
    }
    return depth > DEPTH_LIMIT
        ? Infinity
        : Object.values(tree).reduce((count: number, branch) => count + countNodes(branch, depth + 1), 1);
}

export function parseReply(text: string): BlockNode[] {
    const plain: BlockNode[] = [{ type: 'paragraph', children: [{ type: 'text', text }] }];
    if (text.length > LENGTH_LIMIT || countPairings(text) > PAIRING_LIMIT) {
        return plain;
    }
    try {
        const blocks = new MarkdownParser().parse(text);
        return countNodes(blocks, 0) > NODE_LIMIT ? plain : blocks;
    } catch {
        // Thousands of nested quotes overflow the parser's own stack.
        return plain;
    }
}

/** Splits text at its citations, which become the indexes of paragraphs. One that a model made up is dropped. */
export function splitAtCitations(text: string, paragraphCount: number): (string | number)[] {
    return text.split(CITATION).flatMap<string | number>((part, i) => {
        const indexes = (): number[] => (part.match(/\d+/g) ?? []).map(number => Number(number) - 1);
        return i % 2 === 0 ? part : indexes().filter(index => index >= 0 && index < paragraphCount);
    });
}

export function withoutCitations(text: string): string {
    return text.replace(CITATION, '');
}

export function plainText(nodes: InlineNode[]): string {
    const texts = nodes.map(node => {
        if ('children' in node) {
            return plainText(node.children);
        }
        if (node.type === 'html') {
            // Models break the lines of a table's cell with this tag. Any other is text, as in List<String>.
            return /^<br\W*>$/i.test(node.content) ? '\n' : node.content;
        }
        return 'text' in node ? node.text : '\n';
    });
    return texts.join('');
}

/** A reply as it is read aloud: without its marks and its code. */
export function spokenParagraphs(blocks: BlockNode[]): string[] {
    const spoken = (part: { children: InlineNode[] }): string => withoutCitations(plainText(part.children));
    return blocks.flatMap(block => {
        switch (block.type) {
            case 'paragraph':
            case 'heading':
                return spoken(block);
            case 'blockquote':
                return spokenParagraphs(block.children);
            case 'list':
                return block.items.flatMap(item => spokenParagraphs(item.children));
            case 'table':
                return [block.head, ...block.body.rows].map(row => row.cells.map(spoken).join(', '));
            default:
                return [];
        }
    });
}
