import './global.css';
import './src/lib/polyfills';
import './src/store/startEarly';
import 'expo-router/entry';
