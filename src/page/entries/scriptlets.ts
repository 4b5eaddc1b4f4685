import type { ScriptletCall } from '../../core/filters/scriptlets/parse';
import { LIBRARY } from '../scriptlets/library';

for (const { name, args, options } of INPUT as ScriptletCall[]) {
    try {
        LIBRARY[name](args, options);
    } catch {
        // What fails on this page, such as storage in a sandbox, must not stop the others.
    }
}
