export const upgrade = {
  title: 'Upgrade',
  headline: 'Be first in line',
  pitch: 'Searching, saving and posting stay free. Premium adds a head start.',
  earlyContact: 'Early contact',
  earlyContactDetail:
    'Message a new ad in its first 72 hours, before free members can.',
  boost: 'Boost an ad',
  boostDetail:
    'Put one of your ads at the top of the newest results for seven days.',
  plan: 'Plan',
  product: { premium_week: 'One week', premium_month: 'One month' },
  buy: 'Get Premium for %{price}',
  bought: 'Welcome to Premium.',
  restore: 'Restore purchases',
  restored: 'Your Premium plan is restored.',
  nothingToRestore: 'We found no current purchase to restore.',
  active: 'You have Premium until %{day}.',
  test: 'This is a test purchase. No money is taken.',
  unavailable: 'Purchases are unavailable at the moment.',
};
