import type { FilterList } from '../../core/filters/list';
import { createMirror } from '../mirror';

export const filterLists = createMirror<FilterList[]>('filterLists', []);
