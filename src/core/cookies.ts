/** `name=value`, then whichever attributes the web view tells, each after a semicolon. */
export type CookieLine = string;

export function pairOf(cookie: CookieLine): string {
    return cookie.split(';', 1)[0];
}

/** Whether a link from another site carries the cookie. One whose attributes are not told could be a strict one. */
export function followsLinks(cookie: CookieLine): boolean {
    return cookie.includes(';') && !/; *samesite=strict/i.test(cookie);
}
