export { DisplayNameField, PasswordField } from './fields';
export { SignInScreen } from './SignInScreen';
export { SignUpScreen } from './SignUpScreen';
export { useAccountForm } from './useAccountForm';
