export { NewAccountScreen as default } from '@/features/account/screens/CredentialsScreen';
