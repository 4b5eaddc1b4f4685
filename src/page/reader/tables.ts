import { LIMITS, type Span, textOf } from '../../core/reader/article';
import type { Box, Piece } from './outline';

/** A cell that holds more than this is a column of the page's layout. */
const LARGEST_CELL = { weight: 600, pieces: 4 };

interface Row {
    cells: Span[][];
    pieces: Piece[];
}

function spansOf(pieces: Piece[]): Span[] {
    return pieces.flatMap(({ block }) => ('spans' in block ? [{ text: '\n' }, ...block.spans] : [])).slice(1);
}

function total(pieces: Piece[], measure: 'weight' | 'linkWeight'): number {
    return pieces.reduce((sum, piece) => sum + piece[measure], 0);
}

function isCellOfData(pieces: Piece[]): boolean {
    return (
        pieces.length <= LARGEST_CELL.pieces &&
        total(pieces, 'weight') <= LARGEST_CELL.weight &&
        spansOf(pieces).length <= LIMITS.blockSpans
    );
}

/** A cell that spans several rows or columns fills the first, and leaves the others empty. */
function rowsOf(table: HTMLTableElement, byCell: Map<Element | null, Piece[]>): Row[] {
    const takenUntil: number[] = [];
    return Array.from(table.rows, (row, index) => {
        const cells: Piece[][] = [];
        for (const cell of row.cells) {
            while (takenUntil[cells.length] > index) {
                cells.push([]);
            }
            for (let column = 0; column < Math.min(cell.colSpan, LIMITS.tableColumns); column++) {
                takenUntil[cells.length] = index + cell.rowSpan;
                cells.push(column === 0 ? (byCell.get(cell) ?? []) : []);
            }
        }
        return { cells: cells.map(spansOf), pieces: cells.flat() };
    }).filter(row => row.pieces.length > 0);
}

/** A long table comes in parts, so that the reader draws only those in view. */
function inParts(rows: Row[]): Row[][] {
    const parts: Row[][] = [];
    let room = 0;
    for (const row of rows) {
        const length = textOf({ kind: 'table', rows: [row.cells] }).length + 1;
        if (length > room || parts[parts.length - 1].length === LIMITS.tableRows) {
            parts.push([]);
            room = LIMITS.blockCharacters;
        }
        parts[parts.length - 1].push(row);
        room -= length;
    }
    return parts;
}

/** Joins the pieces of a table of data into rows. Those of a table that lays out the page stay as they are. */
export function joinTable(box: Box, table: HTMLTableElement, pieces: Piece[]): Piece[] {
    if (table.rows.length < 2 || table.matches('[role=presentation]') || table.querySelector('table,pre')) {
        return pieces;
    }
    const byCell = new Map<Element | null, Piece[]>();
    for (const piece of pieces.filter(({ block }) => block.kind !== 'image')) {
        const cell = piece.box.element.closest('td,th,caption');
        const content = [...(byCell.get(cell) ?? []), piece];
        if (!isCellOfData(content)) {
            return pieces;
        }
        byCell.set(cell, content);
    }
    const rows = rowsOf(table, byCell);
    const columns = rows.reduce((most, row) => Math.max(most, row.cells.length), 0);
    if (rows.length < 2 || columns < 2 || columns > LIMITS.tableColumns) {
        return pieces;
    }
    const parts = inParts(rows).map((part): Piece => {
        const content = part.flatMap(row => row.pieces);
        return {
            block: { kind: 'table', rows: part.map(row => row.cells) },
            box,
            role: null,
            weight: total(content, 'weight'),
            linkWeight: total(content, 'linkWeight'),
            first: content[0].first,
            last: content[content.length - 1].last,
        };
    });
    return [...(byCell.get(table.caption) ?? []), ...parts];
}
