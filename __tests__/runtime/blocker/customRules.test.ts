import { textOfRules } from '../../../src/core/blocker/customRules';
import { openStorage } from '../../support/openStorage';
import { openLists } from './openLists';

test('rules are kept as typed, errors and comments too, and saving them compiles nothing else', async () => {
    const { customRules, compile, storage } = await openLists();
    const text = '! Mine\n\n||a.example^\n##[\n||a.example^';
    compile.mockClear();
    await customRules.replace(text.replaceAll('\n', '\r\n'), []);
    expect(compile.mock.calls).toEqual([[{ text, trusted: true }]]);

    const restarted = await openLists({ storage });
    const { rules } = restarted.customRules.value;
    expect(textOfRules(rules)).toBe(text);
    expect(rules.map(rule => rule.valid)).toEqual([true, true, true, false, true]);
    expect(restarted.blocks('a.example')).toBe(true);
});

test('an edit dates only what it adds or removes, and a removed rule leaves no text', async () => {
    const { storage, database } = await openStorage();
    const { customRules, time } = await openLists({ storage });
    const first = time.now;
    const { rules } = await customRules.replace('||kept.example^\n||gone.example^', []);
    time.now++;
    await customRules.replace('||new.example^\n||kept.example^', rules);
    expect(await database.query('SELECT * FROM customRules ORDER BY rowid')).toMatchObject([
        { id: rules[0].id, text: '||kept.example^', position: 1, updatedAt: first, deleted: 0 },
        { id: rules[1].id, text: '', updatedAt: first + 1, deleted: 1 },
        { text: '||new.example^', position: 0, updatedAt: first + 1, deleted: 0 },
    ]);
});

test('a rule that arrives while the editor is open outlives the editor’s save', async () => {
    const { customRules } = await openLists();
    const { rules } = await customRules.replace('##.a', []);
    await Promise.all([customRules.append('##.b'), customRules.append('##.b')]);
    expect(textOfRules((await customRules.replace('##.c', rules)).rules)).toBe('##.c\n##.b');
});

test.each(['##[', '##.a\n@@*$document'])('%j cannot be appended', async rule => {
    const { customRules } = await openLists();
    await expect(customRules.append(rule)).rejects.toThrow('not valid');
    expect(customRules.value.rules).toEqual([]);
});
