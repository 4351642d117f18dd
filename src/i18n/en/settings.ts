export const settings = {
  display: 'Display',
  units: 'Units',
  theme: 'Theme',
  light: 'Light',
  dark: 'Dark',
  recording: 'Recording',
  keepAwake: 'Keep screen awake',
  keepAwakeHint: 'While recording',
  saveFailed: 'The setting could not be saved, so it lasts only until Wakereel closes.',
  dataAndHelp: 'Data and help',
  importExport: 'Import and export',
  importExportHint: 'Copy trips to and from a computer',
  feedback: {
    title: 'Feedback',
    hint: 'Report a bug or ask for a feature',
    prompt: 'What is it about?',
    bug: {
      title: 'Report a bug',
      hint: 'Something went wrong or looks wrong',
      subject: 'Wakereel bug report',
      opening: 'What happened, and what did you expect?',
    },
    feature: {
      title: 'Ask for a feature',
      hint: 'Something you wish it could do',
      subject: 'Wakereel feature request',
      opening: 'What would you like Wakereel to do?',
    },
    other: {
      title: 'Other feedback',
      hint: 'Anything else on your mind',
      subject: 'Wakereel feedback',
      opening: 'What would you like to tell us?',
    },
    platform: { ios: 'iOS', android: 'Android' },
    versions: 'Wakereel %{appVersion} · %{platform} %{osVersion}',
    privacy: 'Your mail app opens with a draft. We add only “%{versions}”, never your location or trips.',
    addressHeading: 'Or write to us',
    copy: 'Copy Address',
    copied: 'Address copied.',
    copyFailed: 'The address could not be copied.',
    noAccountTitle: 'Mail could not open',
    noAccount: 'This phone has no mail account set up. Copy the address below and write from any mail app.',
    noAddressTitle: 'Feedback is not set up',
    noAddress: 'This build of Wakereel has no support address.',
  },
  about: {
    title: 'About Wakereel',
    appName: 'Wakereel',
    version: 'Version %{version}',
    warningTitle: 'Not for navigation',
    warning:
      'The map is approximate and shows no depths, hazards or marks. Keep a lookout and use official charts.',
    privacyHeading: 'What leaves your phone',
    privacy: {
      device: {
        title: 'Nothing, until you choose',
        hint: 'Wakereel has no account, adverts or tracking. Your trips stay on this phone and in its own backups.',
      },
      share: {
        title: 'When you share a trip',
        hint: 'Its route, waypoints and notes are uploaded for 7 days, or until you stop sharing. Photos and videos lose their location tags, but an action camera’s GPS track stays in its video.',
      },
      receive: {
        title: 'When you share or receive',
        hint: 'The service sees a random number for this phone and its network address, and uses them only to limit abuse.',
      },
      export: {
        title: 'When you export or write to us',
        hint: 'An exported file goes where you put it. Feedback holds your words and the app and system versions.',
      },
    },
    creditsHeading: 'Credits',
    credits: {
      coastline: {
        title: 'Coastlines',
        hint: '© OpenStreetMap contributors, ODbL. Simplified.',
      },
      lakes: {
        title: 'Lakes',
        hint: 'GSHHG by Wessel and Smith, LGPL. Approximate; most reservoirs and all rivers are missing.',
      },
      places: { title: 'Place names', hint: 'GeoNames, CC BY 4.0' },
      fonts: {
        title: 'Type and icons',
        hint: 'Barlow by The Barlow Project Authors, SIL Open Font License 1.1. Material Design Icons by Pictogrammers, Apache 2.0.',
      },
    },
  },
  deleteAll: {
    title: 'Delete All Data',
    confirmTitle: 'Delete all data?',
    confirmMessage:
      'Every trip, waypoint, note and holeshot on this phone goes, with your settings. A recording under way is stopped and deleted, and your share codes are stopped if there is a connection. This cannot be undone.\n\nFiles that you exported stay where they are.',
    confirmAction: 'Delete Everything',
    working: 'Deleting…',
    done: 'All data deleted.',
    doneWithLiveShare:
      'All data deleted, but a share code could not be stopped. It works until it expires, within 7 days.',
    failed: 'Not everything could be deleted. Try again.',
  },
};
