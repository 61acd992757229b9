export const location = {
  title: 'Location history',
  section: 'Location',
  lastKnown: 'Last known location',
  noRecentPoint: 'None in the last 7 days',
  toggle: 'Record my location',
  modeHints: {
    off: 'Off. Nothing is recorded.',
    thisDevice: 'On. At most one point every 15 minutes.',
    otherDevice: 'On. Another of your devices is recording.',
  },
  useThisDevice: 'Record on this device instead',
  indicator: {
    thisDevice: 'Location history is on',
    otherDevice: 'Location history is on (another device)',
    blocked: 'Location history is on, but cannot record',
  },
  serviceNotice: 'To turn it off, open More, then Location history.',
  disclosure: {
    title: 'Record your location?',
    background:
      'Steady records where this device is, at most every 15 minutes. It also does this when the app is closed or not in use.',
    foreground:
      'Steady records where this device is, at most every 15 minutes. In a browser, it does this only while the page is open.',
    sharing:
      'Only caregivers who have your Location permission can see it. They see the last 7 days.',
    control: 'Points are deleted after 30 days. You can turn this off or delete them at any time.',
    agree: 'Turn on location history',
  },
  problemTitle: 'Nothing is being recorded',
  problems: {
    notGranted: 'Allow Steady to use your location in the settings of this device or browser.',
    servicesOff: 'Location is off on this device. Turn it on in the device settings.',
    startFailed: 'Recording did not start. Turn it off, then turn it on again.',
  },
  openSettings: 'Open settings',
  unsentTitle: 'Your last change is not sent yet',
  unsentText:
    'It applies on this device now. It applies to your caregivers and other devices when you connect.',
  deletion: {
    start: 'Delete history',
    title: 'Delete your location history?',
    text: 'Every point is deleted, for you and for your caregivers. You cannot undo this.',
    confirm: 'Delete every point',
    done: 'Location history deleted.',
  },
  emptyTitle: 'No points to show',
  emptyText: {
    own: 'Points appear here while Record my location is on.',
    managed: 'Only a person with their own account can turn on location history.',
    linked: 'Only this person can turn on location history, on their own device.',
  },
  pointCount_one: '{{count}} point',
  pointCount_other: '{{count}} points, newest first',
  map: {
    label_one: 'Map of {{count}} point',
    label_other: 'Map of {{count}} points. The large dot is the newest.',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
  openInMaps: 'Open in Maps',
  openInMapsHint: 'This sends the place to the maps service.',
  meters: '{{value, number}}\u00A0m',
  kilometers: '{{value, number}}\u00A0km',
  accuracy: 'within {{distance}}',
  unknownAccuracy: 'accuracy not known',
};
