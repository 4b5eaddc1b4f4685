import type { Connections } from '../../runtime/pageTools/connections';
import type { Search } from '../../runtime/pageTools/finder';
import { createMirror } from '../mirror';

export const connections = createMirror<Connections['value']>('connections', {});
export const pageSearch = createMirror<Search | null>('pageSearch', null);
