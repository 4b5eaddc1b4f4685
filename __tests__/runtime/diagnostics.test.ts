import fc from 'fast-check';
import { traceOf } from '../../src/core/diagnostics/trace';
import { Diagnostics } from '../../src/runtime/diagnostics';
import { overseen } from '../../src/runtime/overseen';
import { openStorage } from '../support/openStorage';

async function openDiagnostics() {
    const { storage } = await openStorage();
    const onUncaught = jest.fn();
    const given = {
        clock: { now: () => new Date(2027, 0, 8, 12).getTime() },
        crashes: { onUncaught },
        logger: { error() {} },
        scheduler: { after: jest.fn() },
        shell: { onForegroundChange() {} },
    };
    const services = overseen(given, () => ({ diagnostics }));
    const diagnostics = new Diagnostics(storage.diagnostics, services);
    diagnostics.gatherWhile(() => true);
    return { diagnostics, services, stored: storage.diagnostics, crash: onUncaught.mock.calls[0][0] };
}

test('a trace from Hermes keeps its functions and positions, and neither its message nor its paths', () => {
    const error = new TypeError('no title at https://clinic.example/results');
    error.stack = [
        `TypeError: ${error.message}`,
        '    at openTab (address at /private/var/containers/0A1B-2C3D/Winnow.app/main.jsbundle:1:52011)',
        '    at forEach (native)',
        '    at anonymous (address at index.android.bundle:1:917)',
        '    at https://clinic.example/app.js:4:2',
    ].join('\n');
    expect(traceOf(error).split('\n')).toEqual([
        'TypeError',
        'at openTab (bundle:1:52011)',
        'at anonymous (bundle:1:917)',
        'at anonymous (bundle:4:2)',
    ]);
});

test('a trace does not depend on the message, even one that looks like frames', () => {
    const piece = fc.oneof(fc.string(), fc.constantFrom('\n', 'Error', ': ', '\n    at clinic.example (x:80:1)'));
    fc.assert(
        fc.property(fc.array(piece), pieces => {
            const [plain, odd] = ['plain', pieces.join('')].map(message => traceOf(new Error(message)));
            expect(plain).toContain('\nat ');
            expect(odd).toBe(plain);
        }),
        { seed: 6 },
    );
});

test('nothing is kept of a made-up name, or of what is not an error', () => {
    expect(traceOf(Object.assign(new Error(), { name: 'clinic.example', message: null, stack: null }))).toBe('Error');
    expect(['clinic.example', { stack: '    at clinic (a:1:1)' }, null].map(traceOf)).toEqual(['', '', '']);
});

test('an uncaught error is stored by the time that the app may end', async () => {
    const { crash, stored } = await openDiagnostics();
    await crash(new RangeError('clinic.example'));
    expect((await stored.load()).faults).toEqual([
        {
            what: 'An error was not caught',
            trace: expect.stringMatching(/^RangeError\nat /),
            count: 1,
            lastDay: '2027-01-08',
        },
    ]);
});

test('a flood of errors makes one write, repeats add up, and only the latest fifty are kept', async () => {
    const { diagnostics, services, stored } = await openDiagnostics();
    for (let i = 0; i < 4000; i++) {
        services.logger.error(`Old ${i % 40}`);
    }
    expect(services.scheduler.after).toHaveBeenCalledTimes(1);
    await diagnostics.save();
    for (let i = 0; i < 40; i++) {
        services.logger.error(`New ${i}`);
    }
    services.logger.error('Old 0');
    await diagnostics.save();
    const { faults } = await stored.load();
    expect(faults).toHaveLength(50);
    expect([faults[0], faults[1], faults[49]]).toMatchObject([
        { what: 'Old 0', count: 101 },
        { what: 'New 39', count: 1 },
        { what: 'Old 31', count: 100 },
    ]);
});

test('clearing also drops what was about to be stored', async () => {
    const { diagnostics, stored } = await openDiagnostics();
    diagnostics.count('launches');
    await diagnostics.save();
    diagnostics.count('pagesLoaded');
    await diagnostics.clear();
    await diagnostics.save();
    expect(await stored.load()).toEqual({ counts: {}, faults: [] });
});
