import { router } from 'expo-router';

export const addVehicle = () => router.navigate('/vehicle/form');
