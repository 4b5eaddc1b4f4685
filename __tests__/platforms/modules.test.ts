import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import manifest from '../../package.json';
import { filesUnder, scratchFolder } from '../support/files';
import { run } from './run';

const MODULES = filesUnder('src/native/specs', /\.ts$/).map(file => basename(file, '.ts').replace('Native', ''));
const KOTLIN_TYPES = { double: 'Double', boolean: 'Boolean' };
const generated = scratchFolder();

const textsUnder = (folder, pattern) => filesUnder(folder, pattern).map(file => readFileSync(file, 'utf8'));
const squeezed = text => text.replace(/_Nullable|\s/g, '').replace(/,\)/g, ')');

beforeAll(() => {
    run(
        'node',
        'node_modules/react-native/scripts/generate-codegen-artifacts.js',
        '-p',
        '.',
        '-t',
        'all',
        '-o',
        generated,
    );
});

function kotlinSignature([, result, name, parameters]) {
    const typed = [...parameters.matchAll(/(@Nullable )?(\w+) (\w+)/g)].map(
        ([, nullable, type, parameter]) => `${parameter}: ${KOTLIN_TYPES[type] ?? type}${nullable ? '?' : ''}`,
    );
    return squeezed(
        `override fun ${name}(${typed.join()})${result === 'void' ? '' : `: ${KOTLIN_TYPES[result] ?? result}`}`,
    );
}

describe.each(MODULES)('%s', name => {
    test('Kotlin registers it, and implements each generated method with its signature', () => {
        const [spec] = textsUnder(generated, new RegExp(`Native${name}Spec.java$`));
        const source = textsUnder('android/app/src/main', /\.kt$/).find(text => text.includes(`Native${name}Spec(`));
        const wanted = [...spec.matchAll(/public abstract (?:@Nullable )?(\w+) (\w+)\((.*)\);/g)].map(kotlinSignature);
        const written = source.match(/override fun \w+\([^)]*\)(: \w+)?/g).map(squeezed);
        expect(wanted).not.toEqual([]);
        expect(wanted.filter(signature => !written.includes(signature))).toEqual([]);
        const [registry] = textsUnder('android/app/src/main', /WinnowPackage.kt$/);
        expect(registry).toContain(`"${name}" to ::${/^class (\w+Module)/m.exec(source)[1]},`);
    });

    test('Objective-C provides it, and implements each generated method with its signature', () => {
        const [header] = textsUnder(generated, /ios.*WinnowSpecs\.h$/);
        const protocol = header.split(`@protocol Native${name}Spec `)[1].split('@end')[0];
        const className = manifest.codegenConfig.ios.modulesProvider[name];
        const source = textsUnder('ios/Winnow', /\.mm$/).find(text => text.includes(`@implementation ${className}`));
        const written = source.match(/^- \([^{]+/gm).map(squeezed);
        expect(
            protocol
                .match(/^- \([^;]+/gm)
                .map(squeezed)
                .filter(signature => !written.includes(signature)),
        ).toEqual([]);
        expect(source).toContain(`Native${name}SpecJSI`);
    });
});

test('Kotlin sends every event and question of the web view, but for mixed content, which it blocks', () => {
    const contract = readFileSync('src/services/webViewClient.ts', 'utf8');
    const kinds = contract
        .match(/interface WebView(Events|Questions) \{[^]*?\n\}/g)
        .flatMap(members => members.match(/(?<=^ {4})\w+(?=:)/gm));
    const kotlin = squeezed(textsUnder('android/app/src/main', /\.kt$/).join());
    expect(kinds.filter(kind => !new RegExp(`(tell|ask|await)\\("${kind}"`).test(kotlin))).toEqual(['mixedContent']);
});

test('the patched web view has its hook points on both platforms', () => {
    expect(textsUnder(generated, /RNCWebViewManagerInterface.java$/)[0]).toContain('void setTabId(');
    expect(textsUnder(generated, /ios.*RNCWebViewSpec.Props\.h$/)[0]).toContain('std::string tabId');
});

test('autolinking finds the native libraries for both platforms', () => {
    const { dependencies, project } = JSON.parse(run('npx', 'react-native', 'config'));
    expect(project.android.packageName).toBe('app.winnow.browser');
    expect(dependencies['react-native-webview'].platforms).toEqual({
        android: expect.anything(),
        ios: expect.anything(),
    });
    expect(Object.keys(dependencies).filter(name => !(name in manifest.dependencies))).toEqual([]);
});
