const reactNativeConfig = require('@react-native/eslint-config/flat');

module.exports = [
  { ignores: ['build/', 'server/', 'test-results/', 'src/types/schema.d.ts'] },
  ...reactNativeConfig,
  {
    files: ['src/**', 'index.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: 'date-fns', message: 'Import one function, as in date-fns/addDays.' }],
          patterns: [
            { group: ['**/dev/**'], message: 'Production code never imports dev/.' },
            { regex: '^zod(?!/v3$)(/|$)', message: 'Import zod/v3, which bundles no locales.' },
          ],
        },
      ],
    },
  },
];
