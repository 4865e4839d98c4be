export default {
  titles: { contact: 'Contact photo', product: 'Product photo' },
  states: {
    empty: { label: 'Add photo', hint: 'Take one or choose from your photos' },
    pending: { label: 'Adding photo…', hint: 'This only takes a moment' },
    available: { label: 'Change photo', hint: 'Only members of your business see it' },
    missing: { label: 'Change photo', hint: 'The photo hasn’t reached this phone yet' },
  },
  take: 'Take photo',
  choose: 'Choose from your photos',
  remove: 'Remove photo',
  notReady: 'Wait for the photo to appear, then save.',
  addFailed: 'Couldn’t add that photo. Try another one, or free up some space.',
  cameraDenied: {
    title: 'Allow camera access',
    message: 'To take a photo, turn on Camera for HolaDía in your phone’s settings.',
    confirm: 'Open settings',
    cancel: 'Not now',
  },
};
