export const support = {
  feedback: {
    title: 'Feedback',
    headline: 'Tell us what you think',
    intro: 'Our support team reads this, and replies to %{email}.',
    category: 'What is it about?',
    categories: { bug: 'Bug', idea: 'Idea', other: 'Other' },
    body: 'Your feedback',
    addScreenshot: 'Add a screenshot',
    screenshot: 'Your screenshot',
    screenshotHint: 'Optional. Only the support team sees it.',
    removeScreenshot: 'Remove screenshot',
    send: 'Send feedback',
    sent: 'Thank you. Your feedback has been sent.',
    sentWithoutScreenshot:
      'Your feedback has been sent, but the screenshot could not be.',
  },
  report: {
    title: 'Report this ad',
    headline: 'What is wrong with it?',
    intro:
      'Our support team reads every report. The advertiser is not told who sent it.',
    reason: 'Reason',
    reasons: {
      scam: 'Scam',
      inaccurate: 'Inaccurate',
      offensive: 'Offensive',
      other: 'Other',
    },
    reasonDetails: {
      scam: 'Fake, or wants money before a viewing',
      inaccurate: 'Wrong details, or already let',
      offensive: 'Abusive or discriminatory',
      other: 'Tell us below',
    },
    note: 'Anything we should know',
    send: 'Send report',
    sent: 'Thank you. Your report has been sent.',
  },
};
