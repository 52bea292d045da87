// In a browser, sharing a photo downloads it.
export const saveToPhotoLibrary = null;
