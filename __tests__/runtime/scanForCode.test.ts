import { setImmediate as settled } from 'node:timers/promises';
import { film, SCENES } from '../../bench/scanner/scenes';
import { readQrCode } from '../../src/core/readQrCode';
import { scanForCode } from '../../src/runtime/scanForCode';

test.each(Object.entries(SCENES))('the decoder is right about a frame with %s', (_, scene) => {
    expect(readQrCode(film(scene))).toBe(scene.text);
});

test('no frame is asked for while one is being read or rested after, nor once a code is found', async () => {
    const frames = [film(SCENES['no code']), film(SCENES['a short link'])];
    const [timers, codes] = [[], []];
    scanForCode({ nextFrame: async () => frames.shift() }, { after: (_, task) => timers.push(task) }, text =>
        codes.push(text),
    );
    await settled();
    expect([frames.length, timers.length]).toEqual([1, 1]);
    await timers.pop()();
    expect([codes, timers]).toEqual([[SCENES['a short link'].text], []]);
});
