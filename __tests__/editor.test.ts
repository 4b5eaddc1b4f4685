import fc from 'fast-check';
import { EXCERPT_LINES, excerptFrom, wholeOf } from '../src/components/editor/excerpt';

test('an excerpt holds just its lines, and loses nothing of the text around it', () => {
    const inputs = [fc.integer({ min: 1, max: 1000 }), fc.integer({ min: 1, max: 1100 }), fc.constantFrom('\n', '\r\n')];
    fc.assert(
        fc.property(...inputs, (length, wanted, lineEnd) => {
            const lines = Array.from({ length }, (_, i) => (i % 3 === 0 ? '' : `line ${i}`));
            const excerpt = excerptFrom(lines.join(lineEnd), wanted);
            const start = wanted <= length ? wanted - 1 : 0;
            expect(excerpt.shown).toBe(lines.slice(start, start + EXCERPT_LINES).join(lineEnd));
            expect(wholeOf(excerpt)).toBe(lines.join(lineEnd));
        }),
        { seed: 1 },
    );
});
