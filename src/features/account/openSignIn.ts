import { router } from 'expo-router';

export const openSignIn = () => router.navigate('/sign-in');
