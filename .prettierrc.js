module.exports = {
    tabWidth: 4,
    printWidth: 120,
    singleQuote: true,
    trailingComma: 'all',
    arrowParens: 'avoid',
    bracketSameLine: true,
};
