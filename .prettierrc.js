module.exports = {
  arrowParens: 'avoid',
  printWidth: 100,
  proseWrap: 'never',
  singleQuote: true,
  trailingComma: 'all',
};
