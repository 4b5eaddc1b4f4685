import { readdirSync, writeFileSync } from 'node:fs';
import { project } from 'xcode';

const PROJECT = 'ios/Winnow.xcodeproj/project.pbxproj';

// Adds the source files of ios/Winnow to the Xcode project, for those who work without Xcode.
const xcode = project(PROJECT).parseSync();
const group = xcode.findPBXGroupKey({ name: 'Winnow' });
for (const name of readdirSync('ios/Winnow', { recursive: true, encoding: 'utf8' })) {
    const path = `Winnow/${name}`;
    if (name.endsWith('.h')) {
        xcode.addHeaderFile(path, {}, group);
    } else if (/\.(m|mm|swift)$/.test(name)) {
        const asObjectiveCpp = name.endsWith('.mm') ? { lastKnownFileType: 'sourcecode.cpp.objcpp' } : {};
        xcode.addSourceFile(path, asObjectiveCpp, group);
    }
}
writeFileSync(PROJECT, xcode.writeSync({ omitEmptyValues: true }).replaceAll('.mm in Resources', '.mm in Sources'));
