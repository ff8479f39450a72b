/** The server that this build talks to. Debug builds default to that of `npm run dev`. */
function serverUrl(isRelease) {
  const url = process.env.SERVER_URL || 'http://localhost:3000';
  if (isRelease && !url.startsWith('https://'))
    throw new Error(
      'A release build needs SERVER_URL, such as https://shop.example.com.',
    );
  return url.replace(/\/+$/, '');
}

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-define', { SERVER_URL: serverUrl(api.env('production')) }],
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // It must come last.
    'react-native-worklets/plugin',
  ],
});
