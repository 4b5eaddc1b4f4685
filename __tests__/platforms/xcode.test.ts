import { readFileSync } from 'node:fs';
import { project } from 'xcode';
import { filesUnder } from '../support/files';
import { run } from './run';

test('the Xcode project compiles exactly the source files that there are', () => {
    const xcode = project('ios/Winnow.xcodeproj/project.pbxproj').parseSync();
    const compiled = xcode.pbxSourcesBuildPhaseObj().files.map(({ value }) => {
        const { path } = xcode.pbxFileReferenceSection()[xcode.pbxBuildFileSection()[value].fileRef];
        return `ios/${path.replaceAll('"', '')}`;
    });
    expect(compiled.sort()).toEqual(filesUnder('ios/Winnow', /\.(m|mm|swift)$/).sort());
});

test('the Objective-C has no syntax errors', () => {
    const files = filesUnder('ios/Winnow', /\.(h|m|mm)$/);
    expect(run('npx', 'tsx', 'scripts/checkObjectiveC.ts', ...files)).toBe(`${files.length} files parsed\n`);
});

test('each header of ours that is imported exists', () => {
    const headers = filesUnder('ios/Winnow', /\.h$/);
    const imported = filesUnder('ios/Winnow', /\.(h|m|mm)$/).flatMap(
        file => readFileSync(file, 'utf8').match(/WN\w+\.h/g) ?? [],
    );
    expect(imported.filter(name => !headers.some(header => header.endsWith(`/${name}`)))).toEqual([]);
});
