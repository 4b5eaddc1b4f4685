import { LIMITS, type Span } from '../../core/reader/article';
import type { Role } from './roles';

export type Style = Omit<Span, 'text'>;

/** A character of Chinese, Japanese or Korean says about as much as three letters. */
const DENSE = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/g;

function weigh(text: string): number {
    return text.length + 2 * (text.length - text.replace(DENSE, '').length);
}

/** The text between two edges of a block, gathered as the page lays it out. */
export class Run {
    readonly spans: Span[] = [];
    weight = 0;
    linkWeight = 0;
    last: Node;
    private length = 0;
    private style: Style | null = null;
    private named: Role = null;
    private namedWeight = 0;

    constructor(readonly first: Node) {
        this.last = first;
    }

    get isFull(): boolean {
        return this.length >= LIMITS.blockCharacters / 4 || this.spans.length >= LIMITS.blockSpans - 1;
    }

    get endsLine(): boolean {
        return this.spans[this.spans.length - 1].text.endsWith('\n');
    }

    /** The role of its inline elements, if they make up most of it. */
    get role(): Role {
        return this.namedWeight > this.weight * 0.7 ? this.named : null;
    }

    add(node: Node, text: string, style: Style, role: Role): void {
        const weight = weigh(text.trim());
        if (style === this.style) {
            this.spans[this.spans.length - 1].text += text;
        } else {
            this.spans.push({ text, ...style });
        }
        this.style = style;
        this.last = node;
        this.length += text.length;
        this.weight += weight;
        this.linkWeight += 'href' in style ? weight : 0;
        this.named ??= role;
        this.namedWeight += role ? weight : 0;
    }

    breakLine(): void {
        this.spans[this.spans.length - 1].text += '\n';
    }

    /** Its spans, less the white space at the end. */
    close(): Span[] {
        for (let span; (span = this.spans.pop());) {
            const text = span.text.trimEnd();
            if (text !== '') {
                return [...this.spans, { ...span, text }];
            }
        }
        return [];
    }
}
