import { readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { scratchFolder } from '../support/files';
import { run } from './run';

const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const GRADLE_FLAGS = JSON.parse(/hermesFlags = (.*)/.exec(readFileSync('android/app/build.gradle', 'utf8'))[1]);
/** The compiler as each platform's release build calls it. */
const COMPILERS = { android: [HERMESC, ...GRADLE_FLAGS], ios: ['ios/hermesc.sh', '-O', '-output-source-map'] };
const BYTECODE_LIMIT = 5_500_000;

test.each(['android', 'ios'])(
    'the %s release bundle holds nothing from dev/, and compiles to at most 5.5 MB of bytecode',
    platform => {
        const out = join(scratchFolder(), 'main');
        const options = ['--dev', 'false', '--minify', 'false', '--platform', platform, '--entry-file', 'index.js'];
        run(
            'npx',
            'react-native',
            'bundle',
            ...options,
            '--bundle-output',
            `${out}.js`,
            '--sourcemap-output',
            `${out}.map`,
        );
        const sources = JSON.parse(readFileSync(`${out}.map`, 'utf8')).sources.map(source => relative('.', source));
        expect(sources).toContain('src/native/index.ts');
        expect(
            sources.filter(source =>
                /^(dev|e2e|bench|scripts|__tests__|node_modules\/react-native-web)\//.test(source),
            ),
        ).toEqual([]);

        run(...COMPILERS[platform], '-w', '-emit-binary', '-out', `${out}.hbc`, `${out}.js`);
        process.stdout.write(`${platform}: ${statSync(`${out}.hbc`).size} bytes of bytecode\n`);
        expect(statSync(`${out}.hbc`).size).toBeLessThanOrEqual(BYTECODE_LIMIT);
    },
    1_200_000,
);
