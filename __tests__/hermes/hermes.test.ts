import { writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { bundleForHermes, runOnHermes } from '../../scripts/hermes';
import { filesUnder, scratchFolder } from '../support/files';

const SAMPLES = filesUnder(join(__dirname, 'samples'), /\.ts$/);

test('all of src/core loads on Hermes, and each sample of its use gives there what it gives on Node', async () => {
    const entry = join(scratchFolder(), 'entry.js');
    const requires = files => files.map(file => `require(${JSON.stringify(resolve(file))})`).join();
    writeFileSync(
        entry,
        `${requires(filesUnder('src/core', /(?<!\.d)\.ts$/))}; exports.main = () => [${requires(SAMPLES)}].map(file => file.sample());`,
    );
    const onNode = JSON.parse(JSON.stringify(SAMPLES.map(file => require(file).sample())));
    expect(await runOnHermes(await bundleForHermes(entry), null)).toEqual(onNode);
});
