import { createHttpClient } from './client';
import { SERVER_URL } from './serverUrl';

export { SERVER_URL };

/** The app's one HTTP client. */
export const http = createHttpClient(SERVER_URL);
