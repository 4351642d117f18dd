export const packages = {
  title: 'Import and export',
  percent: '%{percent}%',
  fileDetails: '%{size} · %{date}',
  import: {
    heading: 'Import a package',
    description:
      'Add a trip or holeshot from a .zip file that Wakereel exported. Nothing you have is replaced.',
    chooseFile: 'Choose file',
    chooseAnother: 'Choose another file',
    importFile: 'Import %{name}',
    sheetTitle: 'Import',
    progress: 'Importing…',
    succeeded: { trip: 'Trip imported', holeshot: 'Holeshot imported' },
    open: { trip: 'Open trip', holeshot: 'Open holeshot' },
    copy: 'You already had this one, so it was added as a separate copy.',
    missingMedia: {
      one: '1 photo, video or voice memo was missing from the file. Everything else was imported.',
      other:
        '%{count} photos, videos or voice memos were missing from the file. Everything else was imported.',
    },
  },
  export: {
    action: 'Export',
    sheetTitle: { trip: 'Export trip', holeshot: 'Export holeshot' },
    choose: { trip: 'Export a trip', holeshot: 'Export a holeshot' },
    chooseHint: { trip: 'With its notes, or as a GPX track', holeshot: 'With every sample of the run' },
    noneSaved: {
      trip: 'No trips yet. Start one from the Dashboard.',
      holeshot: 'No saved holeshots yet. Start one from the Dashboard.',
    },
    search: 'Search by name',
    noMatch: 'Nothing has that name.',
    moreMatches: 'Showing the newest %{shownCount} of %{totalCount}. Search to find an older one.',
    format: 'File format',
    package: 'Wakereel package',
    packageHint: {
      trip: 'The route, waypoints and every note. Imports into Wakereel on any phone.',
      holeshot: 'The result, notes and every sample. Imports into Wakereel on any phone.',
    },
    estimatedSize: '.zip · about %{size}',
    gpx: 'GPX track',
    gpxHint: 'The route and waypoints, for chartplotters and other apps. No photos, video or sound.',
    start: 'Export file',
    chooseAndStart: 'Choose folder and export',
    progress: 'Exporting…',
    succeeded: 'Exported',
    missingMedia: {
      one: '1 photo, video or voice memo is no longer on this phone, so it was left out.',
      other: '%{count} photos, videos or voice memos are no longer on this phone, so they were left out.',
    },
    damagedTrack: 'Part of this route could not be read, so it was left out.',
  },
  share: {
    action: 'Share file',
    shareFile: 'Share %{name}',
    failed: 'That file could not be shared. Check that it is still there and the phone has free space.',
  },
  directory: {
    heading: 'Exported files',
    location: {
      ios: 'In the Files app, under On My iPhone › Wakereel',
      android: 'In the folder %{path}',
      unnamed: 'In the folder that you chose',
    },
    choose: 'Choose folder',
    change: 'Change folder',
    showOlder: 'Show older files (%{count})',
    changeFailed: 'That folder could not be used. Choose another one.',
    emptyTitle: 'No files yet',
    empty: 'Files that you export, or copy here from a computer, appear in this list.',
    unchosenTitle: 'Choose a folder for your files',
    unchosen: 'You only do this once. A new folder inside Documents works well.',
    unavailableTitle: 'The folder cannot be opened',
    unavailable: {
      android: 'It may have been moved or deleted. Choose a folder again.',
      ios: 'Your trips are safe. Try again in a moment.',
    },
  },
  computer: {
    heading: 'From a computer',
    ios: {
      connect: 'Connect this iPhone with a cable and unlock it.',
      open: 'Select it in Finder (on Windows, in Apple Devices), then open Files › Wakereel.',
      copy: 'Drag files out to keep them, or drag a package in and import it here. Leave the media folder as it is.',
    },
    android: {
      connect: 'Connect this phone with a cable and choose File transfer on it.',
      open: 'On the computer, open the phone’s storage, then your export folder.',
      copy: 'Copy files out to keep them, or copy a package in and import it here.',
    },
  },
  error: {
    unchanged: { import: 'Nothing was imported.', export: 'Nothing was exported.' },
    unrecognised: {
      title: 'File not recognised',
      message: 'It is not a Wakereel package, is damaged, or comes from a newer version of the app.',
    },
    tooManyPoints: {
      title: 'This trip is too long',
      message: 'A package holds up to %{maxPointCount} track points.',
    },
    manifestTooLarge: {
      title: 'This trip is too large',
      message: 'A package holds up to %{maxManifestSize} of track data and text.',
    },
    tooManyEntries: {
      title: 'This trip has too many items',
      message: 'A package holds up to %{maxEntryCount} files, and as many waypoints and notes.',
    },
    insufficientSpace: {
      title: 'Not enough free space',
      message: 'This needs about %{requiredSize} free on the phone. Make some room, then try again.',
    },
    directoryUnavailable: {
      title: 'The folder cannot be opened',
      message: 'It may have been moved or deleted.',
    },
    failed: {
      title: { import: 'The import did not finish', export: 'The export did not finish' },
      message: 'Your trips and holeshots are safe. Check that the phone has free space, then try again.',
    },
  },
};
