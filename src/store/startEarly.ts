import { startApp } from './session';

// The database opens while the router is still loading.
void startApp();
