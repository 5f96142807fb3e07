export default {
  signUp: 'Create account',
  login: 'Phone number or e-mail',
  password: 'Password',
  displayName: 'Your name',
  displayNameHint: 'Shown beside what you post.',
  toSignUp: 'New here? Create an account',
  toSignIn: 'I already have an account',
  forgotten: 'Forgotten your password? Contact us from Settings, and a moderator will reset it.',
  signedIn: 'Signed in',
};
