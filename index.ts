import './global.css';
import './src/lib/runtime/polyfills';
import './src/features/home/startEarly';
import 'expo-router/entry';
