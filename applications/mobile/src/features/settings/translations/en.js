export default {
  title: 'Settings',
  uiLanguage: 'App language',
  nameLanguage: 'Language of drug names',
  signInHint: 'To post, or to use a paid plan',
  agency: 'Agency panel',
  staff: 'Staff',
  blocked: 'Blocked users',
  signOut: 'Sign out',
  signOutQuestion: 'Sign out?',
  signOutPaid: 'Prices and leaflets will leave this device, and download again when you sign in.',
  version: 'Version {{version}}',
  plan: {
    free: 'Free plan',
    paid: 'Paid plan',
    hint: 'Upgrade for prices, leaflets and orders',
    until: 'Paid until {{date}}',
    ended: 'Your paid plan ended on {{date}}',
    manage: { apple: 'Manage or cancel in the App Store', google: 'Manage or cancel in Google Play' },
  },
  account: { title: 'Account', login: 'Phone number or e-mail', name: 'Name', renamed: 'Name saved' },
  password: {
    title: 'Change password',
    current: 'Current password',
    new: 'New password',
    hint: 'At least 8 characters. Your other devices will be signed out.',
    changed: 'Password changed',
  },
  deletion: {
    title: 'Delete account',
    what: 'This deletes your Drug Directory account with all its posts, photos and orders. It cannot be undone.',
    billing: 'Deleting does not cancel a subscription. Cancel it in the App Store or Google Play first.',
    submit: 'Delete my account',
    question: 'Delete your account for good?',
    done: 'Your account was deleted',
  },
  contact: {
    title: 'Contact us',
    email: 'E-mail',
    none: 'No contact details yet',
    noneHint: 'They show here once the service has published them and you are online.',
  },
  disclaimer: {
    title: 'Disclaimer',
    independent: {
      title: 'Private and independent',
      text: 'Drug Directory is a private, independent service. It is not a government body and does not speak for one.',
    },
    sources: {
      title: 'Where the data comes from',
      text: 'Agencies, their representatives and pharmacies supply it. It can be wrong or incomplete. If you find a mistake, use Report an Error on the product.',
    },
    prices: {
      title: 'Prices',
      text: 'Prices are refreshed irregularly. Check the update date of each price before you rely on it.',
    },
    advice: {
      title: 'Not medical advice',
      text: 'Nothing here replaces the pack’s leaflet or a professional’s judgement. An interaction that is not recorded can still exist. See a doctor or pharmacist before you start, stop or change a medicine.',
    },
  },
  privacy: {
    title: 'Privacy',
    kept: {
      title: 'What we keep',
      text: 'You can browse without an account. With one, we keep your phone number or e-mail, your name, a hash of your password, and your purchases, orders, error reports, posts and photos. Payment goes through your app store, and we never see your card.',
    },
    seen: {
      title: 'Who sees it',
      text: 'Other users see your name and what you post, but not your login. A CV is shown only to you and the job’s poster. Moderators see accounts, reports and posts.',
    },
    device: {
      title: 'Camera and location',
      text: 'They are used only when you add a photo or a facility’s location. Hidden data in photos, such as where they were taken, is removed.',
    },
    deletion: {
      title: 'Deleting your data',
      text: 'Settings, Account, Delete account removes your account, posts, photos and orders. Error reports, catalogue edits and store purchase numbers stay, without your account. Backups keep a copy until they are replaced.',
    },
  },
  terms: {
    title: 'Terms of use',
    use: {
      title: 'Using the directory',
      text: 'The directory is a reference for professionals and is not medical advice. Prices and leaflets are for your own work: do not republish or resell them.',
    },
    plans: {
      title: 'Paid plans',
      text: 'A plan serves one account, and renews through your app store until you cancel it there. The store handles refunds. When a plan ends or is refunded, prices and leaflets are locked and your orders become read-only.',
    },
    posts: {
      title: 'Rules for posts',
      text: 'Leave out patients’ names and anything else that identifies them. Post only what is true and yours to share. Abuse, hate, sexual content, spam and offers to sell medicines are not allowed.',
    },
    moderation: {
      title: 'Reporting and blocking',
      text: 'You can report any post and block its author. Moderators hide posts that break these rules.',
    },
  },
};
