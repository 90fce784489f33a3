export default {
  camera: 'Take photo',
  library: 'Choose photo',
  denied: {
    camera:
      'Chulgo isn’t allowed to use the camera. Allow it in settings, or choose a photo from the library.',
    library:
      'Chulgo isn’t allowed to see your photos. Allow it in settings, or take a new photo.',
  },
  unavailable: 'This phone has no camera to use. Choose from the library.',
  failed: 'That photo couldn’t be opened. Try another.',
  tooLarge: 'That image is too large. The limit is 10 MB and 64 megapixels.',
  offline: 'Photos can’t be uploaded while you’re offline.',
  uploading: 'Uploading',
  uploadFailed: 'Upload failed',
  discard: 'Discard photo',
  discardTitle: 'Discard this photo?',
  discardDetail:
    'It hasn’t been uploaded, and the copy kept for a retry will be removed.',
  notLoaded: '{{name}} couldn’t be loaded',
  open: 'Open {{name}}',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  turn: 'Rotate',
};
