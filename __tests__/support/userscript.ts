/** A userscript's source. Its body can call `report(name, value)`, which leaves the value where any world can read it. */
export function script(name: string, header: string[], body = '') {
    const lines = [`name ${name}`, ...header].map(line => `// @${line}`);
    const report = `const report = (name, value) => document.documentElement.setAttribute('data-' + name, JSON.stringify(value));`;
    return ['// ==UserScript==', ...lines, '// ==/UserScript==', report, body].join('\n');
}
