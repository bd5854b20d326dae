function countPhotos(count: number): string {
  return count === 1 ? '1 photo' : `${count} photos`;
}

export const en = {
  common: {
    appName: 'Doorkey',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    ok: 'OK',
    openSettings: 'Open Settings',
    tryAgain: 'Try again',
    listSeparator: ', ',
  },
  onboarding: {
    skip: 'Skip',
    next: 'Next',
    start: 'Start',
    progress: (step: number, count: number) => `Step ${step} of ${count}`,
    addTitle: 'Add your address',
    addBody:
      'Save it once, with door photos, a note for the driver and a map link.',
    keyboardTitle: 'Turn on the keyboard',
    keyboardBody:
      'A few taps in Settings. It never records or sends what you type.',
    sendTitle: 'Tap to send',
    sendBody: 'In any chat, one tap types everything your driver needs.',
    sampleHome: 'Home',
    sampleVilla: 'Villa 12',
    sampleOffice: 'Office',
    sampleSuite: 'Suite 904',
    sampleNote: 'Blue door, ring twice',
    allowFullAccess: 'Allow Full Access',
  },
  list: {
    title: 'Addresses',
    addAddress: 'Add address',
    newAddress: 'New address',
    emptyTitle: 'No addresses yet',
    emptyBody: 'Add one and it becomes a key on your keyboard.',
    keyboardTitle: 'Keyboard not set up',
    keyboardBody: 'Turn it on to send addresses from any chat',
    photoNotShared: 'Photo not yet shared',
    share: (label: string) => `Share ${label}`,
    reorder: (label: string) => `Reorder ${label}`,
    reorderHint: 'Drag, or use the Move up and Move down actions',
    moveUp: 'Move up',
    moveDown: 'Move down',
    moved: (position: number, count: number) =>
      `Moved to position ${position} of ${count}`,
  },
  editor: {
    createTitle: 'New address',
    editTitle: 'Edit address',
    save: 'Save',
    saved: 'Address saved',
    addressSection: 'Address',
    driverSection: 'For the driver',
    optional: 'Optional',
    labels: {
      label: 'Label',
      unitNumber: 'Villa or apartment number',
      streetLine: 'Building or street',
      area: 'Area or city',
      driverNote: 'Note',
      mapUrl: 'Map link',
    },
    placeholders: {
      label: 'Home, office or parents',
      unitNumber: 'Number on your door',
      streetLine: 'Building name or street',
      area: 'Neighborhood or city',
      driverNote: 'Gate code, landmark, where to leave it',
      mapUrl: 'Link from your maps app',
    },
    labelRequired: 'Enter a label, such as Home',
    unitRequired: 'Enter your villa or apartment number',
    tooLong: (maxLength: number) => `Use ${maxLength} characters or fewer`,
    invalidMapLink: 'Paste a map share link',
    googleShareLink:
      'Paste a map share link. Open the place in the Google Maps app and share it from there.',
    delete: 'Delete',
    deleteTitle: 'Delete this address?',
    deleteBody: 'Its key is removed, and its photo links stop working.',
    deleted: 'Address deleted',
    discardTitle: 'Discard your changes?',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
  preview: {
    title: 'What your driver gets',
    empty: 'Your message appears here as you type.',
    photoLabel: 'Link preview',
    unsharedPhotos: (count: number) => `${countPhotos(count)} not yet shared`,
    appliesToAll: 'This switch applies to all your addresses at once.',
    mapLinkFirst:
      'Chats preview only the first link, so your driver sees the map instead of the door.',
    textLinkFirst:
      'Chats preview only the first link, so your driver sees the link in your text instead of the door.',
  },
  photos: {
    title: 'Door photos',
    add: 'Add photo',
    hint: 'Up to 3. A photo of your door helps the driver find it.',
    emptySlot: (position: number) => `Empty slot ${position}`,
    preparing: 'Preparing photo',
    take: 'Take photo',
    choose: 'Choose from gallery',
    name: (position: number) => `Photo ${position}`,
    view: (position: number) => `View photo ${position}`,
    remove: (position: number) => `Remove photo ${position}`,
    moveEarlier: (position: number) => `Move photo ${position} earlier`,
    deniedTitle: 'Photo access is off',
    deniedBody:
      'Allow it in Settings to choose a door photo. You can still save the address without one.',
    unreadableTitle: 'That picture can’t be opened',
    unreadableBody:
      'If it is in iCloud, go online and try again, or choose another. You can still save the address.',
  },
  upload: {
    uploading: 'Uploading…',
    queued: 'Waiting to upload.',
    offline: 'You’re offline. It uploads when you’re back online.',
    unreachable: 'The photo server can’t be reached. Trying again shortly.',
    retryScheduled: (time: string) => `Upload failed. Trying again at ${time}.`,
    failed: 'Upload failed.',
    refused: 'The photo server didn’t accept it.',
    missingFile: 'Its file is missing. Remove it and add it again.',
    retry: 'Retry',
  },
  camera: {
    title: 'Door photo',
    starting: 'Starting the camera',
    hint: 'Fit the whole door and its number in the picture',
    shutter: 'Take photo',
    flash: 'Flash',
    retake: 'Retake',
    use: 'Use photo',
    captureFailed: 'The photo wasn’t taken. Try again.',
    continueWithout: 'Back to the address',
    problems: {
      denied: {
        title: 'Camera access is off',
        body: 'Allow it in Settings to photograph your door. You can still save the address without a photo.',
      },
      restricted: {
        title: 'The camera is restricted',
        body: 'Screen Time or a device profile blocks it. You can choose a photo from your gallery instead.',
      },
      unavailable: {
        title: 'No camera available',
        body: 'You can choose a photo from your gallery instead.',
      },
    },
  },
  keyboardSetup: {
    title: 'Keyboard setup',
    active: 'Active',
    activeBody: 'Ready in any chat once Full Access is on',
    inactive: 'Not yet enabled',
    inactiveBody: 'Checked each time you come back',
    steps: {
      openSettings: { title: 'Open Settings', body: 'Use the button below' },
      enable: { title: 'Tap Keyboards', body: 'Then turn on Doorkey' },
      allow: { title: 'Turn on Allow Full Access', body: 'Then tap Allow' },
      select: {
        title: 'Switch to it in a chat',
        body: 'Hold the globe key and pick Doorkey',
      },
    },
    manualTitle: 'Settings opened somewhere else?',
    manualBody:
      'Go to General › Keyboard › Keyboards › Add New Keyboard › Doorkey.',
    fullAccessTitle: 'Why full access?',
    fullAccessBody:
      'Only to read the addresses you saved here. The keyboard never records or sends what you type.',
    previewTitle: 'Wait for the preview',
    previewBody:
      'A chat may take a moment to show the photo’s preview. Send once it appears.',
    tryLabel: 'Try your keyboard here',
    tryPlaceholder: 'Tap, then hold the globe key',
  },
  plans: {
    proName: 'Doorkey Pro',
    names: { monthly: 'Monthly', yearly: 'Yearly' },
  },
  paywall: {
    title: 'A key for every door',
    body: 'Home, work, family. Save unlimited addresses with Doorkey Pro.',
    loading: 'Loading plans',
    planGroup: 'Plans',
    periods: { monthly: '/ month', yearly: '/ year' },
    monthlyPrice: (price: string) => `${price} a month`,
    saving: (percent: number) => `Save ${percent}%`,
    renewalTerms: {
      monthly: (price: string) =>
        `Renews at ${price} a month until you cancel.`,
      yearly: (price: string) => `Renews at ${price} a year until you cancel.`,
    },
    cancellationTerms:
      'Cancel in Settings at least 24 hours before the renewal date.',
    reassurance: 'If you cancel, your saved addresses keep working.',
    subscribe: 'Subscribe',
    restore: 'Restore',
    notNow: 'Not now',
    termsOfUse: 'Terms of Use',
    privacyPolicy: 'Privacy Policy',
    activated: 'Doorkey Pro is active',
    notices: {
      plansUnavailable: {
        title: 'Plans unavailable, try again',
        body: 'The App Store didn’t answer. Check your connection.',
      },
      pending: {
        title: 'Waiting for approval',
        body: 'Doorkey Pro starts as soon as the purchase is confirmed.',
      },
      notActivated: {
        title: 'Purchased, but not active yet',
        body: 'Tap Restore to finish. You won’t be charged again.',
      },
      purchaseFailed: {
        title: 'The purchase didn’t go through',
        body: 'Check your connection and payment method, then try again.',
      },
      nothingToRestore: {
        title: 'No active subscription found',
        body: 'Check that you’re signed in to the Apple Account that subscribed.',
      },
      restoreFailed: {
        title: 'Purchases couldn’t be restored',
        body: 'Check your connection, then try again.',
      },
    },
  },
  settings: {
    title: 'Settings',
    freePlan: 'Free plan',
    freePlanBody: 'One address included',
    active: (plan: string) => `${plan}, active`,
    activeUntil: (plan: string, date: string) =>
      `${plan}, active until ${date}`,
    expired: 'Doorkey Pro has expired',
    expiredBody: 'Your addresses keep working. Renew to add more.',
    upgrade: 'Get Doorkey Pro',
    manageSubscription: 'Manage subscription',
    messageSection: 'Message',
    options: {
      includePhotos: 'Include photos',
      includeNote: 'Include note',
      includeMapLink: 'Include map link',
      photosBeforeMapLink: 'Photos before map link',
    },
    messageFooter:
      'Chats preview only the first link. Put photos first to show your door.',
    appSection: 'App',
    language: 'Language',
    systemLanguage: 'System',
    privacy: 'Privacy',
    deleteAll: 'Delete all data',
    deleteAllTitle: 'Delete all data?',
    deleteAllBody:
      'Your addresses, photos and settings are removed, and your photo links stop working. This does not cancel a subscription.',
    deleteAllConfirm: 'Delete all',
    deletedTitle: 'Your data is deleted from this phone',
    deletedBody: 'If you have a subscription, it is not cancelled.',
    version: (version: string) => `Version ${version}`,
  },
  notices: {
    pendingDeletionsTitle: (count: number) =>
      `${countPhotos(count)} still waiting to be removed`,
    pendingDeletionsBody:
      'Doorkey finishes when it reaches the photo server. Keep the app installed until then.',
    staleSnapshotTitle: 'Your keyboard wasn’t updated',
    staleSnapshotBody:
      'Your addresses are saved. Free up some storage, then tap to try again.',
  },
  errors: {
    saveFailedTitle: 'That wasn’t saved',
    saveFailedBody:
      'Your phone may be out of storage. Free up some space and try again.',
    openFailedTitle: 'That couldn’t be opened',
    openFailedBody: 'Please try again in a moment.',
    shareData: 'Share a copy of the data',
    fatal: {
      unreadable: {
        title: 'Your addresses can’t be opened',
        body: 'Nothing was changed or deleted, and your keyboard keeps its keys. Restart your phone and try again.',
      },
      newerVersion: {
        title: 'Update Doorkey',
        body: 'Your addresses were saved by a newer version. They are safe, and open again once you update the app.',
      },
      crashed: {
        title: 'Something went wrong',
        body: 'Your saved addresses are safe.',
      },
    },
  },
};

/** Every language has this type, so a missing string is a type error. */
export type Strings = typeof en;
