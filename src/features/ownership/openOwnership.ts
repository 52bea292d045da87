import { router } from 'expo-router';

/** One vehicle's cost of ownership, or without one, all vehicles side by side. */
export const openOwnership = (id?: string) =>
  router.navigate(id ? { pathname: '/ownership/[id]', params: { id } } : '/ownership');
