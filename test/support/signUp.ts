import { newAddress } from './applicants';
import { randomPassword } from './samples';

/** Takes a new install through Sign up and ID Upload. */
export async function signUpAndApply(phone, name) {
  const account = {
    email: newAddress(),
    password: randomPassword(),
  };
  await phone.tap('Sign up');
  await phone.sees('Create account');
  await phone.fill({
    Email: account.email,
    Password: account.password,
    Name: name,
    Phone: '010-2345-6789',
    Dealership: '현대 강남지점',
    'Brand affiliation': 'Hyundai',
  });
  await phone.tap('I agree to the privacy notice');
  await phone.tap('Create account');
  await phone.tap('Take photo');
  await phone.pickPhotos('ID card');
  await phone.seesPicture('Employee ID');
  await phone.tap('Submit for review');
  return account;
}
