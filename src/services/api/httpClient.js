import axios from 'axios';
import { gzipSync, strToU8 } from 'fflate';

import { ApiError } from './apiError.js';

const DEFAULT_TIMEOUT_MS = 30_000;

/** The app's one HTTP client. A request takes its `token` as an option, and every failure is an ApiError. */
export const httpClient = axios.create({ timeout: DEFAULT_TIMEOUT_MS });

// The token is per request, so a sync that outlives a sign-out cannot send its projects with the next user's token.
httpClient.interceptors.request.use(config => {
  if (config.token) {
    config.headers.setAuthorization(`Bearer ${config.token}`);
  }
  return config;
});

httpClient.interceptors.response.use(
  response => {
    // The API never answers with a page, but a Wi-Fi sign-in portal or a static host does.
    if (response.headers['content-type']?.includes('text/html')) {
      throw new ApiError();
    }
    return response.data;
  },
  ({ response }) => {
    // A download that breaks off has a response with a success status.
    throw new ApiError(response?.status >= 300 ? response : undefined);
  },
);

export const compressJson = value =>
  gzipSync(strToU8(JSON.stringify(value)), { mtime: 0 });
