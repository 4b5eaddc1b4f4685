/** A stretch of text in one style. */
export interface Span {
    text: string;
    bold?: boolean;
    italic?: boolean;
    code?: boolean;
    struck?: boolean;
    href?: string;
}

export interface TextBlock {
    kind: 'paragraph' | 'heading' | 'subheading' | 'code' | 'caption';
    spans: Span[];
    isQuoted?: boolean;
    /** How many lists it is inside. */
    depth?: number;
    /** The bullet or number, on the first block of a list's item. */
    marker?: string;
}

export interface ImageBlock {
    kind: 'image';
    src: string;
    alt: string;
    /** Width over height, where the page tells. */
    ratio?: number;
}

export interface TableBlock {
    kind: 'table';
    rows: Span[][][];
}

export type Block = TextBlock | ImageBlock | TableBlock;

/** What the reader script finds in a page. */
export interface Extract {
    title: string;
    byline: string;
    /** As the page declares it, if it does. */
    language: string;
    /** If not, the blocks are all the text that the page shows. */
    isArticle: boolean;
    /** Whether the page went on past the limits. */
    isCut: boolean;
    blocks: Block[];
}

export interface Article extends Extract {
    url: string;
}

export interface PageText extends Pick<Article, 'url' | 'title' | 'language' | 'isArticle'> {
    paragraphs: string[];
}

/** One of a `PageText`'s paragraphs. Its opening words find it in a page that has changed since. */
export interface Place {
    index: number;
    opening?: string;
}

/** What the app asks of the reader script: to show a place, or without one, for the extract. */
export interface ReaderRequest {
    place?: Place;
}

export interface PictureRequest {
    src: string;
}

export const LIMITS = {
    characters: 1_000_000,
    blocks: 20_000,
    blockCharacters: 20_000,
    blockSpans: 500,
    tableRows: 20,
    tableColumns: 30,
    depth: 6,
    line: 300,
    address: 4000,
    inlineImage: 200_000,
};

export function plainText(spans: Span[]): string {
    return spans.map(span => span.text).join('');
}

/** A block as running text. Pictures and their captions have none. */
export function textOf(block: Block): string {
    if (block.kind === 'table') {
        return block.rows.map(row => row.map(plainText).join('\t')).join('\n');
    }
    return block.kind === 'image' || block.kind === 'caption' ? '' : plainText(block.spans);
}

export function paragraphsOf(blocks: Block[]): string[] {
    return blocks.map(textOf).filter(text => text !== '');
}
