export const pictures = {
  choose: 'Choose a picture',
  change: 'Change picture',
  remove: 'Remove picture',
  takePhoto: 'Take photo',
  choosePhoto: 'Choose photo',
  search: 'Search pictures',
  noResults: 'No picture matches. Try another word, or use a photo.',
  category: 'Kinds of picture',
  categories: {
    selfCare: 'Self-care',
    food: 'Food',
    home: 'Home',
    places: 'Places',
    activities: 'Activities',
    health: 'Health',
    people: 'People',
    other: 'Other',
  },
  notAdded: 'The photo was not added',
  fileNotAdded: '“{{fileName}}” was not added',
  openSettings: 'Open settings',
  errors: {
    cameraDenied:
      'Steady is not allowed to use the camera. Allow it in settings, or choose a photo that you have.',
    tooLarge:
      'This photo is too large. Choose one under {{megabytes}} MB and {{megapixels}} megapixels.',
    notAnImage: 'This file is not an image that this device can open. Choose a JPEG or PNG photo.',
  },
};
