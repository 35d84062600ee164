import { chooseGalleryPhotos, pickDate } from './pickers';

/** Submits a verification request through the API, for a new member unless `account` is given. */
export async function createVerificationRequest(api, displayName, account) {
  const applicant = account ?? (await api.createAccount({ verification: 'none' }));
  const request = await api.post(
    '/verification-requests',
    {
      displayName,
      birthDate: '1995-03-14',
      phone: applicant.user.authSubject,
      declaredWoman: true,
      selfieUrl: await api.uploadPhoto(applicant),
      idPhotoUrl: await api.uploadPhoto(applicant),
    },
    applicant,
  );
  return { applicant, request };
}

export async function addVerificationPhotos(page) {
  await page.getByRole('button', { name: 'Add a selfie' }).click();
  await chooseGalleryPhotos(page);
  await page.getByRole('button', { name: 'Change your selfie' }).waitFor();
  await page.getByRole('button', { name: 'Add your ID' }).click();
  await chooseGalleryPhotos(page);
  await page.getByRole('button', { name: 'Change your ID photo' }).waitFor();
}

export async function fillVerificationForm(page, displayName) {
  await page.getByRole('textbox', { name: 'Full name' }).fill(displayName);
  await pickDate(page, 'Date of birth', '1995-03-14');
  await addVerificationPhotos(page);
  await page.getByRole('checkbox', { name: 'I am a woman' }).click();
}

/** Waits for the code screen and returns the code that was just sent. */
export async function readSignInCode(page, api) {
  await page.getByRole('heading', { name: 'Check your email' }).waitFor();
  return (await api.get('/dev/codes')).code;
}
