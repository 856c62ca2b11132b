export const upgrade = {
  title: 'Upgrade',
  headline: 'Be first in line',
  pitch: 'Searching, saving and posting stay free. Premium adds a head start.',
  adIsNew:
    'That ad is new, so only Premium members can write to it yet. It is free to message from %{when}.',
  sampleIsNew:
    'That ad is new, so only Premium members can write to it until %{when}. It is also a sample, so nobody will reply.',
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
