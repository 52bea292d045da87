export { EmailSignInScreen as default } from '@/features/account/screens/CredentialsScreen';
