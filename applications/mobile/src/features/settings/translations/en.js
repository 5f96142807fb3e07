export default {
  title: 'Settings',
  uiLanguage: 'App language',
  nameLanguage: 'Language of drug names',
  signOut: 'Sign out',
};
