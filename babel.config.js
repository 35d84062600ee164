const DEBUG_API_URL = 'http://127.0.0.1:8000';

module.exports = api => {
  if (!api.env('production')) {
    process.env.SORELLA_API_URL ??= DEBUG_API_URL;
  } else if (!process.env.SORELLA_API_URL?.startsWith('https://')) {
    throw new Error(
      `A release build needs an HTTPS address: SORELLA_API_URL=${process.env.SORELLA_API_URL}`,
    );
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', { include: ['SORELLA_API_URL'] }],
      'react-native-worklets/plugin',
    ],
  };
};
