import { planImport } from '../../../src/core/library/planImport';
import { readBookmarksFile } from '../../../src/core/library/readBookmarksFile';
import { termsOf } from '../../../src/core/library/terms';
import { writeBookmarksFile } from '../../../src/core/library/writeBookmarksFile';
import { finish } from '../../../src/core/work';
import { CHROME, FIREFOX, SAFARI } from '../../library/exports';

export function sample() {
    return [CHROME, FIREFOX, SAFARI].map(file => {
        let count = 0;
        const { additions } = finish(planImport(finish(readBookmarksFile(file)), [], 1.8e12, () => `${count++}`));
        return [finish(writeBookmarksFile(additions)), additions.map(termsOf)];
    });
}
