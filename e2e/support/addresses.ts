// These ports differ from those of `npm run dev`, so the tests can run beside it.
export const API_PORT = 8100;
export const PREVIEW_PORT = 8182;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
