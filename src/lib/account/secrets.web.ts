// A browser has no keychain, so tokens lie beside the records that they give access to.
export { default as secrets } from '@react-native-async-storage/async-storage';
