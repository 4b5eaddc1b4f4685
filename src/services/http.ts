/** The methods that Android's HTTP client accepts. */
export type HttpMethod = 'GET' | 'HEAD' | 'POST' | 'PUT' | 'PATCH' | 'DELETE' | 'OPTIONS';

export interface HttpRequest {
    url: string;
    method: HttpMethod;
    /** Without an Accept-Encoding here, gzip is asked for and undone. */
    headers: Record<string, string>;
    body?: { data: string; encoding: 'utf8' | 'base64' };
    /** The longest silence, in milliseconds, while connecting or reading. */
    timeout: number;
}

export interface HttpHead {
    status: number;
    /** By lower-case name. Repeated headers are joined by a comma, and Set-Cookie by a line feed. */
    headers: Record<string, string | undefined>;
}

/** A body is pulled piece by piece, one call at a time. A body that was cut short rejects. */
export interface HttpBody {
    /** The next piece as UTF-8 text, or null at the end. On iOS a NUL becomes U+FFFD. */
    readText(): Promise<string | null>;
    /** The next piece in base64, or null at the end. Each piece is encoded by itself. */
    readBase64(): Promise<string | null>;
    /**
     * Writes up to `limit` bytes into a file at `offset`, without passing them through JavaScript. It returns their
     * count after about a quarter of a second, so that the caller can show progress, and 0 at the end.
     */
    writeTo(path: string, offset: number, limit: number): Promise<number>;
    /** Frees the connection and rejects whatever is waiting. Every exchange needs it. */
    close(): void;
}

export interface HttpExchange extends HttpBody {
    head: Promise<HttpHead>;
}

/** One request and its answer: no redirect is followed, and there are no cookies and no cache. */
export interface Http {
    send(request: HttpRequest): HttpExchange;
}
