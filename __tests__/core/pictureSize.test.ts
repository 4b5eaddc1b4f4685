import { pictureSize } from '../../src/core/pictureSize';

const sizeOf = base64 => pictureSize(`data:image/png;base64,${base64}`);

function jpegWithNotes(count) {
    const note = `ffe1ffff${'00'.repeat(0xffff - 2)}`;
    return Buffer.from(`ffd8${note.repeat(count)}ffc00011080014001e03011100`, 'hex').toString('base64');
}

test.each([
    ['a PNG', 'iVBORw0KGgoAAAANSUhEUgAAAB4AAAAUAQMAAACgZR+H'],
    ['a GIF', 'R0lGODlhHgAUAPAAAP8AAA=='],
    ['a GIF without its padding', 'R0lGODlhHgAUAPAAAP8AAA'],
    ['a WebP', 'UklGRkwAAABXRUJQVlA4IEAAAABQAwCdASoeABQAPpFCnEol'],
    ['a JPEG', jpegWithNotes(0)],
    ['a JPEG with long notes', jpegWithNotes(3)],
])('the size of %s is read from its first bytes', (_, base64) => {
    expect(sizeOf(base64)).toEqual({ width: 30, height: 20 });
});

test('a picture that is empty, cut short or of no width has no size', () => {
    const broken = ['', '/9j/4A=AQ', 'iVBORw0KGgoAAAAN', 'UklGRkwAAABXRUJQVlA4IEAA', 'R0lGODlhAAAUAPAAAP8A'];
    expect(broken.map(sizeOf)).toEqual(broken.map(() => null));
});
