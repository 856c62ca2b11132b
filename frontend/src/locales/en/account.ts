export const account = {
  signOut: 'Sign out',
  profile: {
    displayName: 'Display name',
    about: 'About me',
    aboutHint: 'Optional. What are you like to live with?',
    ageBand: 'Age',
    occupation: 'Occupation',
    smoker: 'Do you smoke?',
    role: 'What brings you here?',
    addPhoto: 'Add a photo',
    changePhoto: 'Change photo',
    removePhoto: 'Remove photo',
    smokes: 'Smoker',
    doesNotSmoke: 'Non-smoker',
  },
  role: {
    seeker: 'I need a place',
    advertiser: 'I have a place',
    both: 'A bit of both',
  },
  roleDetail: {
    seeker: 'Search rooms and whole properties',
    advertiser: 'Find a flatmate or tenants',
    both: 'Search, and post ads too',
  },
};
