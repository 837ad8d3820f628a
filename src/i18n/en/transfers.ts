export const transfers = {
  openProjects: 'Go to projects',
  generatedName: {
    photo: 'Photo {{time}}',
    video: 'Video {{time}}',
    file: 'Untitled',
  },
  record: { short: 'Record', save: 'Save the record' },
  pick: {
    cameraUnavailable: 'This device has no camera available.',
    unreadable:
      "Some files couldn't be read. Check that they aren't empty or only in the cloud, and that this device has free space.",
    overLimit_one: 'Only the first file was added.',
    overLimit_other: 'Only the first {{count}} files were added.',
    dropHere: 'Drop to upload',
  },
  permission: {
    cameraDenied: {
      title: 'Allow camera access',
      message:
        'Circletake needs the camera to shoot photos and video for your projects. Turn on Camera in Settings, then try again.',
    },
    libraryDenied: {
      title: 'Allow photo access',
      message:
        'Circletake needs your photo library to upload the photos and videos you choose. Turn on Photos in Settings, then try again.',
    },
    openSettings: 'Open Settings',
    notNow: 'Not now',
  },
  progress: {
    bytesOfTotal: '{{transferred}} of {{total}}',
    secondsLeft: '{{count}} s left',
    minutesLeft: '{{count}} min left',
    hoursLeft: '{{hours}} h {{minutes}} min left',
  },
  errors: {
    fileMissing: 'Needs the file again',
    fileUnreadable:
      "This file couldn't be read. It may have changed, or this device may be full.",
    proxyLimit:
      "The server's proxy refuses uploads this large. Ask an admin to raise its request size limit.",
    proxyFailure:
      "The server's proxy keeps answering with error {{status}}. Ask an admin to check its timeouts.",
    interrupted: 'The connection kept dropping.',
    refused:
      "The server couldn't send this file. It may no longer be available.",
    incomplete:
      "The download didn't finish. Check this device's free space and try again.",
    deviceFull: "There isn't enough space on this device.",
  },
  uploads: {
    title: 'Uploads',
    emptyTitle: 'No uploads',
    emptyMessage:
      'Open a project and tap + to add video, photos or sound. Uploads go on while you use the app.',
    retryAll: 'Retry all',
    clearFinished: 'Clear finished',
    cancelAll: 'Cancel all',
    cancelTitle_one: 'Cancel this upload?',
    cancelTitle_other: 'Cancel {{count, number}} uploads?',
    cancelMessage:
      'A cancelled upload can resume until you clear it. Finished uploads stay in their folders.',
    cancelConfirm_one: 'Cancel upload',
    cancelConfirm_other: 'Cancel uploads',
    onlyCopyTitle: 'Delete the only copy?',
    onlyCopyMessage:
      "Photos and video shot in Circletake aren't saved anywhere else. Clearing a cancelled upload deletes them.",
    keep: 'Keep in queue',
    cancelFile: 'Cancel {{name}}',
    cancelledTooLate: 'Uploaded before it could be cancelled',
    clearFile: 'Clear {{name}}',
    folderDeleted: 'Its folder was deleted. Tap to upload to {{project}}.',
    retryFile: 'Retry {{name}}',
    choose: 'Choose',
    chooseFile: 'Choose {{name}} again',
    chooseAgain_one: 'Choose {{count}} file again to resume.',
    chooseAgain_other: 'Choose {{count, number}} files again to resume.',
    noMatch_one:
      "That file doesn't have the name and size of exactly one waiting upload.",
    noMatch_other:
      "{{count, number}} files don't have the name and size of exactly one waiting upload.",
    addFolderAgain: 'To resume files from a folder, add that folder again.',
    newVersion: 'New version',
    skipped: 'Skipped · Already in {{destination}}',
    skippedFiles_one: 'Skipped {{count}} file that was already uploaded',
    skippedFiles_other:
      'Skipped {{count, number}} files that were already uploaded',
    state: {
      queued: 'Queued',
      uploading: 'Uploading',
      comparing: 'Comparing',
      verifying: 'Verifying',
      retrying: 'Retrying',
      paused: 'Paused',
      processing: 'Processing',
      done: 'Done',
      failed: 'Failed',
      cancelling: 'Cancelling',
      cancelled: 'Cancelled',
    },
    count: {
      uploading: '{{count, number}} uploading',
      paused: '{{count, number}} paused',
      queued: '{{count, number}} queued',
      processing: '{{count, number}} processing',
      failed: '{{count, number}} failed',
      done: '{{count, number}} done',
      skipped: '{{count, number}} skipped',
      noPreview: '{{count, number}} without preview',
    },
  },
  bar: {
    label: 'Uploads: {{status}}',
    uploading: 'Uploading {{position, number}} of {{total, number}}',
    paused_one: '{{count}} upload paused',
    paused_other: '{{count, number}} uploads paused',
    waitingForFiles: 'Waiting for your files',
    waitingForConnection: 'Waiting for a connection',
    failed_one: '{{count}} upload failed',
    failed_other: '{{count, number}} uploads failed',
    interrupted_one: '{{count}} upload needs its file again',
    interrupted_other: '{{count, number}} uploads need their files again',
    noPreview_one: "{{count}} file couldn't be previewed",
    noPreview_other: "{{count, number}} files couldn't be previewed",
    nothingNew: 'Nothing new to upload',
    done_one: '{{count}} file uploaded',
    done_other: '{{count, number}} files uploaded',
  },
  export: {
    title: 'Export',
    preparing: 'Preparing',
    progress: 'Export progress',
    save: 'Save to Downloads',
    share: 'Share',
    saved: 'Saved {{name}} to Downloads',
    delegated:
      "Downloading {{name}}. Follow or cancel it in your browser's downloads.",
    deliveryFailed:
      "{{name}} couldn't be saved. Check this device's free space and try again.",
  },
  offline: {
    title: 'Offline storage',
    keeping_one: 'Downloading {{count}} item to keep offline',
    keeping_other: 'Downloading {{count, number}} items to keep offline',
    keptWithFolder_one:
      '{{count}} item stays, because its folder or a collection is kept offline.',
    keptWithFolder_other:
      '{{count, number}} items stay, because their folder or a collection is kept offline.',
    folderProgress_one: '{{kept}} of {{count}} asset ready',
    folderProgress_other: '{{kept, number}} of {{count, number}} assets ready',
    released_one: 'Removed {{count}} offline copy',
    released_other: 'Removed {{count, number}} offline copies',
    openStoredVersion: "v{{number}} isn't downloaded. Open v{{stored}}",
    nothingToKeep: 'Only video, images and sound can be kept offline.',
    keepFailed: "Something couldn't be kept offline. {{reason}}",
    emptyTitle: 'Nothing kept offline',
    emptyMessage:
      'Choose "Keep offline" on an asset, a selection, a folder or a collection to review it without a connection.',
    used_one: 'used by {{count}} asset on this device',
    used_other: 'used by {{count, number}} assets on this device',
    remaining: '{{count, number}} still to download',
    removeAll: 'Remove all',
    removeAllTitle: 'Free {{size}}?',
    removeAllMessage:
      'The assets stay in their projects, and need a connection to play again.',
    removeAsset: 'Remove offline copy of {{name}}',
    removeAllConfirm: 'Remove offline copies',
    allReady: 'Ready to review offline',
    status: {
      kept: 'Kept offline',
      downloading: 'Not downloaded yet',
      failed: 'Download failed',
    },
    state: {
      downloading: 'Downloading',
      queued: 'Queued',
      paused: 'Waiting for a connection',
      processing: 'Waiting for the preview',
      noPreview: 'The newest version has no preview. An earlier one is kept.',
    },
  },
} as const;
