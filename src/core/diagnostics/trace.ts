const FRAME_LIMIT = 20;
const LONGEST_LINE = 500;

const ERROR_CLASS = /^[A-Za-z]{0,40}Error$/;
const FRAME = /^ {4}at (?:(?:async |new )?([\w$.<>]+) \()?.*:(\d+:\d+)\)?$/;

/**
 * An error's class, and the function and position of each of its frames. The message and the file names are left out
 * whole, since no filter could find every address, title or typed word in them.
 */
export function traceOf(error: unknown): string {
    if (!(error instanceof Error)) {
        return '';
    }
    // A native module's rejection overwrites these fields with whatever it has, null included.
    const [name, message, stack] = [error.name, error.message, error.stack].map(String);
    // A message can have lines that look like frames.
    const messageAt = message === '' ? -1 : stack.indexOf(`: ${message}`);
    const frames = stack
        .slice(messageAt < 0 ? 0 : messageAt + 2 + message.length)
        .split('\n', FRAME_LIMIT + 1)
        .flatMap(line => {
            const frame = line.length <= LONGEST_LINE && FRAME.exec(line);
            return frame ? [`at ${frame[1] ?? 'anonymous'} (bundle:${frame[2]})`] : [];
        });
    return [ERROR_CLASS.test(name) ? name : 'Error', ...frames].join('\n');
}
