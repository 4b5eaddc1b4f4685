import fc from 'fast-check';
import {
    CHARACTER_LIMIT,
    earlier,
    excerptAround,
    excerptWithLine,
    later,
    LINE_LIMIT,
    wholeOf,
} from '../src/components/editor/excerpt';

const block = fc.tuple(fc.constantFrom('\n', '\r\n', 'line\n', 'line\r\n', 'x😀'.repeat(25)), fc.nat(900));
const texts = fc
    .array(block, { maxLength: 6 })
    .map(blocks => blocks.map(([piece, times]) => piece.repeat(times)).join(''));

test('paging shows all of a text once, in parts within the limits, and leads back to its start', () => {
    fc.assert(
        fc.property(texts, text => {
            const parts = [excerptAround(text, 0)];
            while (parts.at(-1).after !== '') {
                parts.push(later(parts.at(-1)));
            }
            for (const part of parts) {
                expect(wholeOf(part)).toBe(text);
                expect(part.shown.isWellFormed() && !part.shown.endsWith('\r')).toBe(true);
                expect(part.shown.length).toBeLessThanOrEqual(CHARACTER_LIMIT);
                expect(part.shown.split('\n').length).toBeLessThanOrEqual(LINE_LIMIT);
            }
            expect(
                parts
                    .map(part => part.shown)
                    .join('')
                    .replace(/\s/g, ''),
            ).toBe(text.replace(/\s/g, ''));
            expect(parts.reduce(earlier, parts.at(-1))).toEqual(parts[0]);
        }),
        { seed: 1 },
    );
});

test.each([1, 400, 401, 1000])('line %i is found under its own number', line => {
    const { shown, firstLine } = excerptWithLine(Array.from({ length: 1000 }, (_, i) => i + 1).join('\r\n'), line);
    expect(shown.split('\r\n')[line - firstLine]).toBe(String(line));
});
