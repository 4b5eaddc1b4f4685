import { spawnSync } from 'node:child_process';

/** Runs a program and gives its output. If it fails, all that it printed is in the error. */
export function run(program, ...args) {
    const env = { ...process.env, NODE_ENV: undefined, JEST_WORKER_ID: undefined };
    const { status, stdout, stderr, error } = spawnSync(program, args, { encoding: 'utf8', maxBuffer: Infinity, env });
    if (status !== 0) {
        throw new Error(`${program} failed: ${error ?? ''}\n${stdout}\n${stderr}`);
    }
    return stdout;
}
