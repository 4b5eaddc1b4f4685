import everyPage from '../src/generated/everyPage';

test('the script that every page gets is at most 25 KB', () => {
    expect(Buffer.byteLength(everyPage)).toBeLessThanOrEqual(25_000);
});
