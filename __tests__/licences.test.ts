import manifest from '../package.json';
import { collectNotices } from '../scripts/licences/collectNotices';
import notices from '../src/screens/licences/notices.json';

test('the licences are those of the packages that ship now; if not, run `npm run licences`', async () => {
    expect(notices).toEqual(await collectNotices());
});

test('they cover each dependency and what it imports, with a whole text, and no build tool', () => {
    const names = notices.packages.map(({ name }) => name);
    expect(names).toEqual(
        expect.arrayContaining([...Object.keys(manifest.dependencies), '@react-navigation/routers', 'scheduler']),
    );
    expect(names.filter(name => ['metro', 'jest', '@babel/core', 'react-native-web'].includes(name))).toEqual([]);
    for (const { name, text } of notices.packages) {
        expect(`${name}: ${text.map(index => notices.paragraphs[index])}`).toMatch(/AS IS/i);
    }
});
