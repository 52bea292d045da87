export { WidgetUpdater } from './components/WidgetUpdater';
