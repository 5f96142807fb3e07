export default {
  title: 'Plans',
  benefits: {
    prices: 'Prices, also offline',
    leaflets: 'Leaflet text',
    orders: 'Purchase orders, grouped by agent',
    noAds: 'No ads',
  },
  plans: {
    paid_monthly: { period: 'Monthly plan, billed every month', buy: 'Subscribe monthly' },
    paid_yearly: { period: 'Yearly plan, billed every year', buy: 'Subscribe yearly' },
  },
  renewal:
    'Your app store charges you when you confirm. The plan renews at the same price unless you cancel it in the store at least 24 hours before the period ends.',
  demo: 'This is the demo: nothing is charged.',
  noPlans: 'The store offers no plans right now',
  noStore: 'Store billing is not available here. Contact us to get a paid plan.',
  restore: 'Restore purchases',
  signInToRestore: 'Have a plan? Sign in to restore it',
  nothingToRestore: 'No purchase was found to restore.',
  notDelivered: 'Your purchase is safe, but has not reached our server. Tap Restore purchases when you are online.',
  unlocked: 'Your paid plan is active',
  terms: 'Terms of use',
  privacy: 'Privacy',
};
