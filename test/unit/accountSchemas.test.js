import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../constants/limits';
import { changePasswordSchema, extractCode, signInSchema } from '../../libs/accountSchemas';

const CURRENT_PASSWORD = 'current password';

function listErrors(schema, values) {
  return schema.safeParse(values).error?.issues.map(({ message }) => message) ?? [];
}

function listChangeErrors(newPassword, repeatedPassword = newPassword) {
  const values = { currentPassword: CURRENT_PASSWORD, newPassword, repeatedPassword };
  return listErrors(changePasswordSchema, values);
}

test("the password limits are the API's", () => {
  const { SignUpRequest } = require('../../server/openapi.json').components.schemas;

  expect(SignUpRequest.properties.password).toMatchObject({
    minLength: MIN_PASSWORD_LENGTH,
    maxLength: MAX_PASSWORD_LENGTH
  });
});

test.each([
  ['9 characters', 'a'.repeat(9), ['validation.passwordTooShort']],
  ['10 characters', 'a'.repeat(10), []],
  ['5 emoji', '🪟'.repeat(5), ['validation.passwordTooShort']],
  ['256 emoji', '🪟'.repeat(256), []],
  ['257 characters', 'a'.repeat(257), ['validation.passwordTooLong']],
  ['the current password', CURRENT_PASSWORD, ['errors.password_unchanged']]
])('a new password of %s', (_, newPassword, expectedErrors) => {
  expect(listChangeErrors(newPassword)).toEqual(expectedErrors);
});

test('the repeated password must match', () => {
  expect(listChangeErrors('new password', 'new passwort')).toEqual(['validation.passwordMismatch']);
});

test('an e-mail loses its outer spaces and capitals, and a password keeps them', () => {
  expect(signInSchema.parse({ email: ' Name@Example.com\n', password: ' Secret ' })).toEqual({
    email: 'name@example.com',
    password: ' Secret '
  });
});

test.each([
  ["o'name+tag@mail.example.com", []],
  ['büro@müller.example', []],
  ['name@example', ['validation.email']],
  ['first last@example.com', ['validation.email']],
  ['', ['validation.email']]
])('the e-mail "%s" has the errors %j', (email, expectedErrors) => {
  expect(listErrors(signInSchema, { email, password: 'secret' })).toEqual(expectedErrors);
});

test.each(['012345', ' 012 345\n', '012-345', 'Your code is 012345. It expires in 15 minutes.'])(
  'the code in %j is 012345',
  (text) => expect(extractCode(text)).toBe('012345')
);
