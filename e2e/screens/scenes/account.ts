import { findAddress } from '../lookups';
import { addSteps, type Scene, type Scenes } from '../scene';
import { fillField, pressButton } from '../steps';

// She has not given her name yet, so the control panel lists her by phone number.
const UNVERIFIED_MEMBER = '+12025550110';

const signIn: Scene = { member: null, screen: 'SignIn', params: { mode: 'signIn' } };
const createAccount: Scene = { ...signIn, params: { mode: 'createAccount' } };
const code: Scene = { member: null, screen: 'CodeEntry', params: { phone: '+12025550117' } };
const verification: Scene = { member: UNVERIFIED_MEMBER, screen: 'Verification' };
const profile: Scene = { member: 'Noor', screen: 'Profile' };
const newAddress: Scene = { member: 'Amira', screen: 'AddressForm' };

export const ACCOUNT_SCENES: Scenes = {
  welcome: { member: null, screen: 'Welcome', isMain: true },
  'sign-in': { ...signIn, isMain: true },
  'sign-in-country-sheet': addSteps(signIn, pressButton('Country code')),
  'create-account-errors': addSteps(createAccount, pressButton('Send code')),
  code,
  'code-wrong': {
    ...addSteps(
      code,
      ({ api }) => api.post('/auth/request-code', code.params),
      fillField('Sign-in code', '000000'),
    ),
    expectedText: 'That code isn’t right.',
  },
  'code-expired': {
    ...addSteps(code, fillField('Sign-in code', '000000')),
    params: { phone: '+12025550199' },
    expectedText: 'This code has expired',
  },
  'verification-none': { ...verification, isMain: true },
  'verification-errors': addSteps(verification, pressButton('Submit for review')),
  'verification-pending': { ...verification, member: 'Leila' },
  'verification-rejected': { ...verification, member: 'Marta' },
  'verification-approved': { ...verification, member: 'Amira' },
  'verification-prompt': { member: UNVERIFIED_MEMBER, screen: 'Messages' },
  profile: { ...profile, isMain: true },
  'profile-unverified': { ...profile, member: UNVERIFIED_MEMBER },
  'profile-staff': { ...profile, member: 'Maya' },
  'profile-sign-out-sheet': addSteps(profile, pressButton('Sign out')),
  addresses: { member: 'Amira', screen: 'Addresses' },
  'address-edit': { ...newAddress, params: findAddress('Office') },
  'address-errors': addSteps(newAddress, pressButton('Save address')),
  'address-discard-sheet': addSteps(newAddress, fillField('City', 'Denver'), pressButton('Back')),
  'blocked-members': { member: 'Noor', screen: 'BlockedMembers' },
  help: { member: 'Amira', screen: 'Help' },
  'delete-account': { member: 'newcomer', screen: 'DeleteAccount' },
  'delete-account-blocked': { member: 'Amira', screen: 'DeleteAccount' },
};
