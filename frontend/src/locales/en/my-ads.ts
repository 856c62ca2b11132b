export const myAds = {};
