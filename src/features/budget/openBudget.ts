import { router } from 'expo-router';

export const openBudget = (vehicleId?: string) => router.navigate({ pathname: '/budget', params: { vehicleId } });
