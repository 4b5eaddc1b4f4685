const REGEX_FORM = /^\/(.+)\/([gimsu]*)$/;

/** Reads `/regex/flags`, or plain text to be found anywhere or, if `whole`, alone. Throws on a bad regex. */
export function toRegExp(pattern: string, { whole = false, flags = '' } = {}): RegExp {
    const regex = REGEX_FORM.exec(pattern);
    if (regex) {
        return new RegExp(regex[1], regex[2] || flags);
    }
    const literal = pattern.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    return new RegExp(whole ? `^${literal}$` : literal, flags);
}

export function isTextPattern(pattern: string): boolean {
    try {
        return pattern[0] !== '/' || Boolean(toRegExp(pattern));
    } catch {
        return false;
    }
}
