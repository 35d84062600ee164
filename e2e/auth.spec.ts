import { readSignInCode } from './support/identity';
import { expect, test } from './support/test';

async function requestSignInCode(page, api, phone) {
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  return readSignInCode(page, api);
}

test('creates an account with a pasted code and opens Verification', async ({ api, openApp }) => {
  const page = await openApp(null);
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill('202-555-0143');
  await page.getByRole('textbox', { name: 'Email address' }).fill('Lena@Example.com ');
  await page.getByRole('button', { name: 'Send code' }).click();
  const code = await readSignInCode(page, api);
  await expect(page.getByText('sent to lena@example.com')).toBeVisible();

  await page.getByLabel('Sign-in code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByRole('heading', { name: 'Let’s confirm it’s you' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Phone' })).toHaveValue('(202) 555-0143');
});

test('signs in after a wrong code', async ({ api, openApp }) => {
  const { user } = await api.createAccount();
  const page = await openApp(null);
  const code = await requestSignInCode(page, api, user.authSubject);

  await page.getByLabel('Sign-in code').fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByText('That code isn’t right.')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(code);

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('sends the code to a number in the chosen country', async ({ api, openApp }) => {
  const page = await openApp(null);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Country code: +1' }).click();
  await page.getByRole('textbox', { name: 'Country or code' }).fill('united k');
  await page.getByRole('button', { name: 'United Kingdom' }).click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill('020 7946 0958');

  await page.getByRole('button', { name: 'Send code' }).click();

  await expect(page.getByText('+44 20 7946 0958')).toBeVisible();
  expect((await api.get('/dev/codes')).phone).toBe('+442079460958');
});

test('names each invalid field of a new account', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill('555');

  await page.getByRole('button', { name: 'Send code' }).click();

  await expect(page.getByText('Check this phone number')).toBeVisible();
  await expect(page.getByText('Enter your email address.')).toBeVisible();
});

test('signing out revokes the token', async ({ api, openApp }) => {
  const account = await api.createAccount();
  const page = await openApp(account);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();

  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
  await expect(() => expect(api.get('/me', account)).rejects.toThrow('401')).toPass();
});
