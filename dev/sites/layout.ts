import { html, raw } from 'hono/html';

export type Markup = ReturnType<typeof html>;

const BASE_STYLE = `
    body { margin: 0 auto; max-width: 680px; padding: 0 18px 32px; font: 16px/1.5 system-ui, sans-serif; color: #1d1d1f }
    a { color: #14538c }
    input, button { padding: 10px 12px; border: 1px solid #bbb; border-radius: 6px; font: inherit }
    form { display: grid; gap: 10px; margin: 16px 0 }`;

export function layout(title: string, body: Markup, style: string = ''): Markup {
    return html`<!doctype html>
        <html lang="en">
            <head>
                <meta charset="utf-8" />
                <meta name="viewport" content="width=device-width, initial-scale=1" />
                <title>${title}</title>
                ${raw(`<style>${BASE_STYLE}${style}</style>`)}
            </head>
            <body>
                ${body}
            </body>
        </html>`;
}
