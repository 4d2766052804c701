export const places = {
  picker: {
    photo: { title: 'Add a photo', camera: 'Take a photo' },
    video: { title: 'Add a video', camera: 'Record a video' },
    library: 'Choose from library',
    denied: {
      camera: 'Camera access is off. You can still choose from your library.',
      library: 'Library access is off. Allow it in your phone’s settings.',
    },
    unavailable: {
      camera: 'The camera is not available. Choose from your library.',
      library: 'Your library could not be opened. Try again.',
    },
  },
} as const;
