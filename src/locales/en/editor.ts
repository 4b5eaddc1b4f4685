export const editor = {
    error: 'Line {{line}}: {{message}}',
    nextError: 'Goes to the next error',
    position: '{{position, number}} of {{total, number}}',
    lines: 'Lines {{firstLine, number}} to {{lastLine, number}}',
    earlier: 'Earlier lines',
    later: 'Later lines',
};
