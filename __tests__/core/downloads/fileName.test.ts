import fc from 'fast-check';
import { cleanFileName, fileNameFrom, unusedName } from '../../../src/core/downloads/fileName';

const url = 'https://files.example/get/from%20url.zip?id=7';

test.each([
    [`attachment; filename="plain.pdf"; filename*=UTF-8''F%C3%A4hre%20100%25.pdf`, 'Fähre 100%.pdf'],
    [`attachment; filename*=iso-8859-1'de'F%E4hre.pdf; filename=plain.pdf`, 'Fähre.pdf'],
    ['ATTACHMENT; FileName=two words.pdf;', 'two words.pdf'],
    ['attachment; filename="FÃ¤hre.pdf"', 'Fähre.pdf'],
    ['attachment; filename="Fähre.pdf"', 'Fähre.pdf'],
    ['attachment; filename="時刻表.pdf"', '時刻表.pdf'],
    ['attachment; filename=F%C3%A4hre.pdf', 'Fähre.pdf'],
    ['attachment; filename="50% off; today.pdf"', '50% off; today.pdf'],
    ['filename="no type.pdf"', 'no type.pdf'],
    ['attachment; filename="../../shared_prefs/.keys.xml"', 'keys.xml'],
    [`attachment; filename*=UTF-8''photo%E2%80%AEgpj%0D%0A%00.apk`, 'photogpj.apk'],
    ['attachment; filename=".."', 'suggested.txt'],
    ['inline', 'suggested.txt'],
])('the header %s names a file %s', (contentDisposition, name) => {
    expect(fileNameFrom({ contentDisposition, suggested: 'suggested.txt', url })).toBe(name);
});

test.each([
    [url, 'text/html', 'from url.zip'],
    ['https://a.example/..%2F..%2Fnotes.txt', undefined, 'notes.txt'],
    ['https://a.example/100%.pdf', undefined, '100%.pdf'],
    ['https://a.example/', 'Application/PDF; qs=1', 'download.pdf'],
    ['https://a.example/report.php', 'application/pdf', 'report.php.pdf'],
    ['https://a.example/pdf/2401.01234', 'application/pdf', '2401.01234.pdf'],
    ['https://a.example/story', 'text/html', 'story.html'],
    ['https://a.example/setup.py', 'text/plain', 'setup.py'],
    ['https://a.example/comic.cbz', 'application/zip', 'comic.cbz'],
    ['https://a.example/kubectl', 'application/octet-stream', 'kubectl'],
    ['blob:https://a.example', 'image/png', 'download.png'],
])('%s of type %s is named %s', (address, contentType, name) => {
    expect(fileNameFrom({ url: address, contentType })).toBe(name);
});

test('any text becomes a name that a file system takes, with its ending kept', () => {
    const property = fc.property(
        fc.string({ unit: 'binary', maxLength: 400, size: 'max' }),
        fc.string(),
        (wide, plain) => {
            const name = cleanFileName(`${wide}${plain}x.pdf`);
            expect(name).toMatch(/^[^. ][^\p{Cc}/\\"*:<>?|]*\.pdf$/u);
            expect(Buffer.byteLength(name)).toBeLessThanOrEqual(200);
        },
    );
    fc.assert(property, { seed: 9 });
});

test('a name that is taken, in any letter case, gets the first free number', () => {
    expect(unusedName('Map.pdf', ['other.pdf'])).toBe('Map.pdf');
    expect(unusedName('Map.pdf', ['map.PDF', 'Map (1).pdf'])).toBe('Map (2).pdf');
    expect(unusedName('README', ['README'])).toBe('README (1)');
});
