export default {
  signUp: 'Create account',
  login: 'Phone number or e-mail',
  password: 'Password',
  passwordHint: 'At least 8 characters.',
  displayName: 'Your name',
  displayNameHint: 'Shown beside what you post.',
  toSignUp: 'New here? Create an account',
  toSignIn: 'I already have an account',
  forgotten: 'Forgotten your password? Contact us',
  signedIn: 'Signed in',
};
