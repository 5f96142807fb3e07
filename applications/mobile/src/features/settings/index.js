export { AccountScreen } from './account/AccountScreen';
export { DeleteAccountScreen } from './account/DeleteAccountScreen';
export { PasswordScreen } from './account/PasswordScreen';
export { PlanCard } from './account/PlanCard';
export { RenameScreen } from './account/RenameScreen';
export { ContactCard, ContactScreen } from './pages/Contact';
export { DisclaimerScreen, PrivacyScreen, TermsScreen } from './pages/TextPages';
export { SettingsScreen } from './SettingsScreen';
