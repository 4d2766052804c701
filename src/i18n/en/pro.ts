export const pro = {
  title: 'Traction Pro',
  summary: 'Advanced filters, trends and early access',
  activeUntil: 'Active until {{date}}',
  headline: 'Get more from every workout',
  activeHeadline: 'You’re Pro',
  benefits: {
    filters: { title: 'Advanced filters', detail: 'Minimum rating, verified only, has photos' },
    trends: { title: 'Trends for every exercise', detail: 'See your reps, holds and loads climb' },
    earlyAccess: { title: 'Early access', detail: 'Try new features before everyone else' },
    badge: { title: 'The Pro badge', detail: 'Beside your name, everywhere' },
  },
  monthlyRecapDetail: 'Starting with your monthly recap',
  choosePlan: 'Choose your subscription',
  plans: {
    yearly: { title: 'Yearly', price: '{{price}} a year' },
    monthly: { title: 'Monthly', price: '{{price}} a month' },
  },
  saving: 'Save {{percent}}%',
  subscribe: 'Subscribe',
  subscribeFor: 'Subscribe for {{price}}',
  renewalTerms:
    'Your {{store}} account is charged when you confirm. The subscription renews automatically, for the same period and price, unless you cancel at least 24 hours before it ends. Cancel any time in your {{store}} settings: you keep all your data.',
  stores: { apple: 'App Store', google: 'Google Play' },
  restore: 'Restore purchases',
  manage: 'Manage subscription',
  managedElsewhere:
    'This subscription is billed to your {{store}} account. Change or cancel it there.',
  terms: 'Terms of use',
  privacy: 'Privacy policy',
  welcome: 'Welcome to Traction Pro!',
  nothingToRestore: 'No active subscription was found on this {{store}} account.',
  storeError: 'The store could not complete this. Try again.',
  plansUnavailable: {
    title: 'Prices did not load',
    message: 'The store cannot be reached. Check your connection and try again.',
  },
  pending: {
    title: 'Payment pending',
    message: 'Pro starts as soon as the store confirms your payment. You can leave this screen.',
  },
  unverified: {
    title: 'Your purchase is safe',
    message: 'We could not activate Pro yet. It starts by itself once Traction is reachable.',
  },
  lapsed: 'Your Pro ended on {{date}}. All your data is still here.',
} as const;
