import { createSignInSchema, extractCode } from './signIn';

it.each(['042917', '042 917', ' 042-917\n', '٠٤٢٩١٧', 'Your Sorella code is 042917'])(
  'extracts the code from %j',
  text => {
    expect(extractCode(text)).toBe('042917');
  },
);

it('lowercases and trims the email address', () => {
  const values = { phone: '202 555 0143', email: ' Lena@Example.COM ' };

  expect(createSignInSchema('createAccount', 'US').parse(values).email).toBe('lena@example.com');
});
