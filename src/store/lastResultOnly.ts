import { lruMemoize } from '@reduxjs/toolkit';

/** Options for a selector that takes an address or an id. By default it would keep every one that it has seen. */
export const LAST_RESULT_ONLY = { memoize: lruMemoize };
