// Browsers have all that the app uses.
export {};
