/** Every result is lower-case hex, and text is taken as UTF-8. */
export interface Crypto {
    randomHex(byteCount: number): string;
    sha256OfText(text: string): Promise<string>;
    sha256OfFile(path: string): Promise<string>;
    /** 20 bytes of PBKDF2 with HMAC-SHA1, the one variant that Android 7 has. */
    pbkdf2(secret: string, salt: string, rounds: number): Promise<string>;
}
