import { type CompiledList, compileList } from '../../core/filters/compileList';
import type { Platform } from '../../core/filters/directives';
import type { ListSource } from '../../core/filters/list';
import type { Services } from '../../services';
import { runInSlices } from '../slices';

export type ListCompiler = (source: ListSource) => Promise<CompiledList>;

/** The platform is asked for at each use, as it is known only once the app has started. */
export function listCompiler(time: Pick<Services, 'clock' | 'scheduler'>, platform: () => Platform): ListCompiler {
    return ({ text, trusted }) => runInSlices(compileList(text, { trusted, platform: platform() }), time);
}
