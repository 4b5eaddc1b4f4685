import { type Block, LIMITS, type TextBlock } from '../../core/reader/article';
import { imageOf, webAddress } from './images';
import { createRoleReader, isAside, isForScreenReaders, type Role } from './roles';
import { Run, type Style } from './run';
import { joinTable } from './tables';

/** An element that is laid out as a block. It holds the pieces from `start` up to `end`. */
export interface Box {
    element: Element;
    tag: string;
    role: Role;
    parent: Box | null;
    start: number;
    end: number;
    kind: TextBlock['kind'];
    isQuoted: boolean;
    depth: number;
    /** The number of a list's next item. */
    counter: number;
}

/** A block, with where it stands in the page and how much it says. */
export interface Piece {
    block: Block;
    box: Box;
    role: Role;
    weight: number;
    linkWeight: number;
    first: Node;
    last: Node;
}

const tags = (names: string): Set<string> => new Set(names.split(' '));

const FIELDS = tags('input textarea select datalist output button');
const WITHOUT_TEXT = tags('script style noscript template svg canvas iframe object audio video rt rp annotation');
const BLOCKS = tags('div p li ul ol section article main aside nav header footer figure table h1 h2 h3 h4 h5 h6');
const KINDS = new Map<string, TextBlock['kind']>([
    ['pre', 'code'],
    ...['h1', 'h2'].map(tag => [tag, 'heading'] as const),
    ...['h3', 'h4', 'h5', 'h6'].map(tag => [tag, 'subheading'] as const),
]);
const STYLES = new Map<string, Style>([
    ...['b', 'strong', 'th', 'dt'].map(tag => [tag, { bold: true }] as const),
    ...['i', 'em', 'cite'].map(tag => [tag, { italic: true }] as const),
    ...['code', 'kbd', 'samp', 'tt'].map(tag => [tag, { code: true }] as const),
    ...['s', 'del', 'strike'].map(tag => [tag, { struck: true }] as const),
]);

const ELEMENT_LIMIT = 300_000;
const NESTING_LIMIT = 500;
/** A long text is taken in stretches, cut at a line's end or a space, so that no block outgrows its limit. */
const STRETCH = /[^]{1,4000}$|[^]{1,4000}\n|[^]{1,4000}[\s。]|[^]{1,4000}/gu;

/** What the user types stays out, wherever the page keeps it. */
function isField(element: Element, tag: string): boolean {
    return (
        FIELDS.has(tag) ||
        (element.getAttribute('contenteditable') ?? 'false') !== 'false' ||
        /textbox|searchbox|combobox/.test(element.getAttribute('role') ?? '')
    );
}

/** A text's lines, where the page's style has it keep them. */
function linesOf({ data }: Text, { kind, element }: Box): string[] {
    const mayKeepThem = kind !== 'code' && data.trim().includes('\n');
    return mayKeepThem && getComputedStyle(element).whiteSpace.startsWith('pre') ? data.split('\n') : [data];
}

function styleWithin(element: Element, tag: string, outer: Style): Style {
    if (tag === 'a' && element.hasAttribute('href')) {
        return { ...outer, href: webAddress((element as HTMLAnchorElement).href) };
    }
    return STYLES.has(tag) ? { ...outer, ...STYLES.get(tag) } : outer;
}

/** All that a page shows, in order, from one walk that changes nothing. Every later step works on this alone. */
export class Outline {
    readonly pieces: Piece[] = [];
    /** Those that hold something, each after the boxes inside it. */
    readonly boxes: Box[] = [];
    isCut = false;
    private readonly roleOf = createRoleReader();
    private run: Run | null = null;
    private isAfterSpace = false;
    private marker: string | undefined;
    private elements = 0;
    private characters = 0;
    private nesting = 0;

    constructor(body: HTMLElement) {
        if (!body.isContentEditable) {
            this.readBox(body, 'body', null, null, {});
        }
    }

    private readBox(element: Element, tag: string, role: Role, parent: Box | null, style: Style): void {
        const box: Box = {
            element,
            tag,
            role,
            parent,
            start: this.pieces.length,
            end: 0,
            kind: KINDS.get(tag) ?? parent?.kind ?? 'paragraph',
            isQuoted: tag === 'blockquote' || parent?.isQuoted === true,
            depth: Math.min(LIMITS.depth, (parent?.depth ?? 0) + Number(tag === 'li')),
            counter: tag === 'ol' ? (element as HTMLOListElement).start : 0,
        };
        if (tag === 'li') {
            this.marker = parent?.tag === 'ol' ? `${parent.counter++}.` : '•';
        }
        this.readChildren(element, tag, box, style, null);
        this.endRun(box);
        if (tag === 'li') {
            this.marker = undefined;
        } else if (tag === 'table') {
            const joined = joinTable(box, element as HTMLTableElement, this.pieces.splice(box.start));
            joined.forEach(piece => this.pieces.push(piece));
            if (joined.some(piece => piece.box === box)) {
                this.forgetBoxesFrom(box.start);
            }
        }
        box.end = this.pieces.length;
        if (box.end > box.start) {
            this.boxes.push(box);
        }
    }

    private forgetBoxesFrom(start: number): void {
        while (this.boxes[this.boxes.length - 1]?.start >= start) {
            this.boxes.pop();
        }
    }

    private readChildren(element: Element, tag: string, box: Box, style: Style, role: Role): void {
        const slotted = tag === 'slot' ? (element as HTMLSlotElement).assignedNodes() : [];
        this.nesting++;
        slotted.forEach(node => this.readNode(node, box, style, role));
        const first = slotted.length > 0 ? null : (element.shadowRoot ?? element).firstChild;
        for (let node = first; node && !this.isCut; node = node.nextSibling) {
            this.readNode(node, box, style, role);
        }
        this.nesting--;
    }

    private readNode(node: Node, box: Box, style: Style, role: Role): void {
        if (node.nodeType === Node.TEXT_NODE) {
            linesOf(node as Text, box).forEach((line, index) => {
                if (index > 0) {
                    this.readBreak(box);
                }
                this.readText(node, line, box, style, role);
            });
        } else if (node.nodeType === Node.ELEMENT_NODE && this.nesting < NESTING_LIMIT) {
            this.isCut ||= ++this.elements > ELEMENT_LIMIT;
            this.readElement(node as Element, box, style, role);
        }
    }

    private readElement(element: Element, box: Box, outer: Style, outerRole: Role): void {
        const tag = element.localName;
        if (WITHOUT_TEXT.has(tag) || isField(element, tag) || isForScreenReaders(element)) {
            return;
        }
        const { display, visibility } = getComputedStyle(element);
        // A page can keep all of itself invisible until its scripts have run.
        if (display === 'none' || (visibility === 'hidden' && getComputedStyle(box.element).visibility !== 'hidden')) {
            return;
        }
        if (tag === 'br') {
            return this.readBreak(box);
        }
        const isInline = display === 'inline' || (/inline|contents|ruby|math/.test(display) && !BLOCKS.has(tag));
        if (box.kind === 'code') {
            // Highlighters give each line an element, and name their spans `comment` and the like.
            this.readChildren(element, tag, box, outer, null);
            return isInline || this.run?.endsLine ? undefined : this.readBreak(box);
        }
        const role = this.roleOf(element, tag);
        const style = styleWithin(element, tag, outer);
        if (tag === 'img') {
            this.readImage(element as HTMLImageElement, box, outerRole);
        } else if (isInline) {
            this.readChildren(element, tag, box, style, isAside(role) && !style.code ? role : outerRole);
        } else {
            this.endRun(box);
            this.readBox(element, tag, role ?? outerRole, box, style);
        }
    }

    private readText(node: Node, data: string, box: Box, style: Style, role: Role): void {
        const isCode = box.kind === 'code';
        const whole = isCode ? data : data.replace(/\s+/g, ' ');
        for (const stretch of whole.length > 4000 ? (whole.match(STRETCH) ?? []) : [whole]) {
            const text = isCode || (this.run && !this.isAfterSpace) ? stretch : stretch.trimStart();
            if (text !== '' && !this.isCut) {
                (this.run ??= new Run(node)).add(node, text, style, role);
                this.isAfterSpace = text.endsWith(' ');
                this.count(text.length);
                if (this.run.isFull) {
                    this.endRun(box);
                }
            }
        }
    }

    private readImage(image: HTMLImageElement, box: Box, role: Role): void {
        const block = imageOf(image);
        // In the midst of a line, a picture of no stated size is an emoji or a symbol.
        if (block && (block.ratio || !this.run || this.run.endsLine)) {
            this.endRun(box);
            this.count(block.src.length / 10);
            this.add({ block, box, role, weight: 0, linkWeight: 0, first: image, last: image });
        }
    }

    /** Two breaks in a row end a paragraph. */
    private readBreak(box: Box): void {
        if (this.run?.endsLine && box.kind !== 'code') {
            this.endRun(box);
        }
        this.run?.breakLine();
        this.isAfterSpace = true;
    }

    private endRun(box: Box): void {
        const { run, marker } = this;
        const spans = run?.close();
        this.run = null;
        if (run && spans?.length) {
            const { role, weight, linkWeight, first, last } = run;
            const { kind, isQuoted, depth } = box;
            const block = { kind, spans, ...(isQuoted && { isQuoted }), ...(depth > 0 && { depth, marker }) };
            this.marker = undefined;
            this.add({ block, box, role, weight, linkWeight, first, last });
        }
    }

    private count(characters: number): void {
        this.characters += characters;
        this.isCut ||= this.characters > LIMITS.characters;
    }

    private add(piece: Piece): void {
        // One place is kept for a lead picture.
        if (this.pieces.length < LIMITS.blocks - 1) {
            this.pieces.push(piece);
        } else {
            this.isCut = true;
        }
    }
}
