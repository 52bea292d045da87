import { startApp } from './profile/profileLifecycle';

// The database opens while the router is still loading.
void startApp();
