import axios from 'axios';

export const REQUEST_TIMEOUT_MS = 15_000;

export const createHttpClient = (baseURL: string) => axios.create({ baseURL, timeout: REQUEST_TIMEOUT_MS });
