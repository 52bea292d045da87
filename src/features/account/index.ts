export { SignInOptions } from './components/SignInOptions';
