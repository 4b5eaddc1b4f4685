import { createNanoEvents } from 'nanoevents';
import { Phone } from '../../dev/app/phone';
import { createSpeech } from '../../dev/app/standIns/speech';
import { Narrator } from '../../src/runtime/reader/narrator';
import { Watched } from '../../src/runtime/watched';

function narrating(paragraphs, more = {}) {
    const phone = new Phone(1);
    const pages = { events: createNanoEvents() };
    const narrator = new Narrator(createSpeech(phone), new Watched({ speechSpeed: 1 }), pages);
    const failures = [];
    phone.set({ holdsSpeech: true });
    narrator.failures.on('failed', failure => failures.push(failure));
    narrator.start({ id: 'story', paragraphs, incognito: false, ...more });

    async function hear() {
        await new Promise(setImmediate);
        const { utterance } = phone.now;
        phone.set({ utterance: null });
        await new Promise(setImmediate);
        return utterance?.text;
    }

    return { phone, pages, narrator, failures, hear };
}

test('a paragraph far longer than Android takes is read to its end', async () => {
    const text = 'and on '.repeat(3000).trim();
    const { narrator, failures, hear } = narrating([text, '* * *', 'The end.']);
    const heard = [];
    while (narrator.value?.isPlaying) {
        heard.push(await hear());
    }
    expect([heard.join(' '), narrator.value, failures]).toEqual([`${text} The end.`, null, []]);
});

test('quick skips leave one voice, at the last place asked for', async () => {
    const { narrator, failures, hear } = narrating(['One', 'Two', 'Three', 'Four']);
    [1, 1, 1, 1, -1].forEach(step => narrator.skip(step));
    expect([await hear(), await hear(), await hear(), failures]).toEqual(['Three', 'Four', undefined, []]);
});

test('an engine that gives up leaves the reading paused at the sentence that it lost', async () => {
    const { phone, narrator, failures, hear } = narrating(['It sailed. It sank.']);
    await hear();
    phone.set({ hasVoices: false });
    await hear();
    expect([narrator.value.isPlaying, failures]).toEqual([false, ['interrupted']]);
    phone.set({ hasVoices: true });
    narrator.play();
    expect(await hear()).toBe('It sank.');
});

test('only its owner, or the end of its incognito session, stops a reading', async () => {
    const { pages, narrator, hear } = narrating(['One', 'Two'], { incognito: true });
    narrator.stop('another');
    expect(await hear()).toBe('One');
    pages.events.emit('incognitoEnded');
    expect([await hear(), narrator.value]).toEqual([undefined, null]);
});
