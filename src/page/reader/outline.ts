import { type Block, LIMITS, type TextBlock } from '../../core/reader/article';
import { isBlockTag, isNeverRead, KINDS, layoutOf, styleWithin } from './elements';
import { imageOf } from './images';
import { createRoleReader, isAside, mayHoldArticle, type Role } from './roles';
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

const { ELEMENT_NODE, TEXT_NODE } = Node;
const ELEMENT_LIMIT = 300_000;
const NESTING_LIMIT = 500;
/** A long text is taken in stretches, cut at a line's end or a space, so that no block outgrows its limit. */
const STRETCH = /[^]{1,4000}$|[^]{1,4000}\n|[^]{1,4000}[\s。]|[^]{1,4000}/gu;
/** Single spaces are left alone, which spares most texts from being copied. */
const LOOSE_SPACE = /\s{2,}|[^\S ]/g;

/** All that a page shows, in order, from one walk that changes nothing. Every later step works on this alone. */
export class Outline {
    readonly pieces: Piece[] = [];
    /** Those that hold something, each after the boxes inside it. */
    readonly boxes: Box[] = [];
    isCut = false;
    private readonly roleOf = createRoleReader();
    private readonly isVeiled: boolean;
    private run: Run | null = null;
    private isAfterSpace = false;
    private marker: string | undefined;
    private elements = 0;
    private characters = 0;
    private nesting = 0;

    /** Menus, sidebars and footers are most of a page, so leaving them out saves most of the time. */
    constructor(
        body: HTMLElement,
        private readonly extent: 'whole' | 'withoutClutter',
    ) {
        // A page can keep all of itself invisible until its scripts have run.
        this.isVeiled = getComputedStyle(body).visibility === 'hidden';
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
        const slotted = tag === 'slot' && (element as HTMLSlotElement).assignedNodes();
        this.nesting++;
        if (slotted && slotted.length > 0) {
            for (const node of slotted) {
                this.readNode(node, box, style, role);
            }
        } else {
            for (let node = (element.shadowRoot ?? element).firstChild; node && !this.isCut; node = node.nextSibling) {
                this.readNode(node, box, style, role);
            }
        }
        this.nesting--;
    }

    private readNode(node: Node, box: Box, style: Style, role: Role): void {
        const { nodeType } = node;
        if (nodeType === TEXT_NODE) {
            this.readText(node as Text, box, style, role);
        } else if (nodeType === ELEMENT_NODE && this.nesting < NESTING_LIMIT) {
            this.isCut ||= ++this.elements > ELEMENT_LIMIT;
            this.readElement(node as Element, box, style, role);
        }
    }

    private readElement(element: Element, box: Box, outer: Style, outerRole: Role): void {
        const tag = element.localName;
        if (isNeverRead(element, tag)) {
            return;
        }
        // Highlighters name their spans `comment` and the like.
        const role = box.kind === 'code' ? null : this.roleOf(element, tag);
        const layout = this.isLeftOut(element, tag, role) ? 'none' : layoutOf(element, tag);
        if (layout === 'none') {
            return;
        }
        const style = styleWithin(element, tag, outer);
        if (tag === 'br') {
            this.readBreak(box);
        } else if (box.kind === 'code') {
            this.readChildren(element, tag, box, outer, null);
            if (layout === 'block' && !this.run?.endsLine) {
                this.readBreak(box);
            }
        } else if (tag === 'img') {
            this.readImage(element as HTMLImageElement, box, outerRole);
        } else if (layout === 'inline') {
            this.readChildren(element, tag, box, style, isAside(role) && !style.code ? role : outerRole);
        } else {
            this.endRun(box);
            this.readBox(element, tag, role ?? outerRole, box, style);
        }
    }

    private isLeftOut(element: Element, tag: string, role: Role): boolean {
        const isClutter = (role === 'clutter' || role === 'comments') && isBlockTag(tag);
        return role === 'unseen' || (isClutter && this.extent === 'withoutClutter' && !mayHoldArticle(element));
    }

    private readText(node: Text, box: Box, style: Style, role: Role): void {
        const { data } = node;
        const words = data.trim();
        if (box.kind === 'code' || (words === '' && this.run)) {
            this.readLine(node, data, box, style, role);
        } else if (words !== '') {
            const look = getComputedStyle(node.parentElement ?? box.element);
            if (look.visibility === 'hidden' && !this.isVeiled) {
                return;
            }
            const lines = words.includes('\n') && look.whiteSpace.startsWith('pre') ? data.split('\n') : [data];
            for (let index = 0; index < lines.length; index++) {
                if (index > 0) {
                    this.readBreak(box);
                }
                this.readLine(node, lines[index], box, style, role);
            }
        }
    }

    private readLine(node: Text, data: string, box: Box, style: Style, role: Role): void {
        const isCode = box.kind === 'code';
        const whole = isCode ? data : data.replace(LOOSE_SPACE, ' ');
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
