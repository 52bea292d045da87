export { WidgetKeeper } from './components/WidgetKeeper';
