import './global.css';
import './src/lib/runtime/polyfills';
import './src/store/startEarly';
import 'expo-router/entry';
