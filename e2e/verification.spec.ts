import {
  addVerificationPhotos,
  createVerificationRequest,
  fillVerificationForm,
} from './support/identity';
import { expect, test } from './support/test';

test('submits the form and shows the pending status', async ({ api, openApp }) => {
  const account = await api.createAccount({ verification: 'none' });
  const page = await openApp(account, { screen: 'Verification' });
  await fillVerificationForm(page, 'Lena Okafor');

  await page.getByRole('button', { name: 'Submit for review' }).click();

  await expect(page.getByRole('heading', { name: 'We’re reviewing your details' })).toBeVisible();
  expect(await api.get('/me', account)).toMatchObject({
    verification: 'pending',
    displayName: 'Lena Okafor',
    birthDate: '1995-03-14',
  });
});

test('names everything that is missing', async ({ api, openApp }) => {
  const account = await api.createAccount({ verification: 'none' });
  const page = await openApp(account, { screen: 'Verification' });

  await page.getByRole('button', { name: 'Submit for review' }).click();

  await expect(page.getByRole('alert')).toHaveText([
    'Enter your name as it appears on your ID.',
    'Choose your date of birth.',
    'Add a selfie.',
    'Add a photo of your ID.',
    'Sorella is only for women. Confirm this to continue.',
  ]);
});

test('asks before discarding photos and keeps the typed details', async ({ api, openApp }) => {
  const account = await api.createAccount({ verification: 'none' });
  const page = await openApp(account, { screen: 'Verification' });
  await fillVerificationForm(page, 'Lena Okafor');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Start verification' }).click();

  await expect(page.getByRole('textbox', { name: 'Full name' })).toHaveValue('Lena Okafor');
  await expect(page.getByRole('button', { name: 'Add a selfie' })).toBeVisible();
});

test('a rejected member reads the reason and resubmits', async ({ api, openApp }) => {
  const { applicant, request } = await createVerificationRequest(api, 'Lena Okafor');
  const staffPage = await openApp(await api.createAccount({ role: 'staff' }), {
    screen: 'VerificationReview',
    params: { requestId: request.id },
  });
  await staffPage.getByRole('button', { name: 'Reject' }).click();
  await staffPage.getByRole('radio', { name: 'ID unclear' }).click();
  await staffPage.getByRole('button', { name: 'Reject request' }).click();
  await expect(staffPage.getByText('Lena Okafor rejected.')).toBeVisible();

  const page = await openApp(applicant, { screen: 'Verification' });
  await expect(page.getByText('We couldn’t read your ID.')).toBeVisible();
  await addVerificationPhotos(page);
  await page.getByRole('checkbox', { name: 'I am a woman' }).click();
  await page.getByRole('button', { name: 'Submit for review' }).click();

  await expect(page.getByRole('heading', { name: 'We’re reviewing your details' })).toBeVisible();
});

test('staff clear the queue with one tap a request', async ({ api, openApp }) => {
  const names = ['Lena Okafor', 'Priya Nair', 'Sofia Marin'];
  for (const name of names) {
    await createVerificationRequest(api, name);
  }
  const staff = await api.createAccount({ role: 'staff' });
  const page = await openApp(staff, { screen: 'VerificationQueue' });
  await page.getByRole('button', { name: names[0] }).click();

  for (const name of names) {
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await page.getByRole('button', { name: 'Approve', exact: true }).click();
    await page.getByRole('button', { name: 'Approve member' }).click();
  }

  await expect(page.getByRole('heading', { name: 'Nobody is waiting' })).toBeVisible();
});

test('shows a decision that a colleague made first', async ({ api, openApp }) => {
  const { request } = await createVerificationRequest(api, 'Lena Okafor');
  const page = await openApp(await api.createAccount({ role: 'staff' }), {
    screen: 'VerificationReview',
    params: { requestId: request.id },
  });
  await expect(page.getByRole('heading', { name: 'Lena Okafor' })).toBeVisible();
  const colleague = await api.createAccount({ role: 'staff' });
  const rejection = { decision: 'reject', reason: 'The ID has expired.' };
  await api.post(`/verification-requests/${request.id}/decide`, rejection, colleague);

  await page.getByRole('button', { name: 'Approve', exact: true }).click();
  await page.getByRole('button', { name: 'Approve member' }).click();

  await expect(page.getByText('Rejected', { exact: true })).toBeVisible();
});

test('staff open the ID photo full screen', async ({ api, openApp }) => {
  const { request } = await createVerificationRequest(api, 'Lena Okafor');
  const page = await openApp(await api.createAccount({ role: 'staff' }), {
    screen: 'VerificationReview',
    params: { requestId: request.id },
  });

  await page.getByRole('button', { name: 'Zoom in: ID photo' }).click();

  await expect(page.getByText(/^2 (of|\/) 2$/)).toBeVisible();
});
