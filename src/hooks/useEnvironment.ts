import { createContext } from 'react';
import { useProvided } from '../context/useProvided';
import type { Environment } from '../store/types';

export const EnvironmentContext = createContext<Environment | null>(null);

/** The runtimes, repositories and services: the same that thunks get. */
export function useEnvironment(): Environment {
    return useProvided(EnvironmentContext);
}
