export const PREVIEW_HOST = '127.0.0.1';
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);
export const PREVIEW_URL = `http://${PREVIEW_HOST}:${PREVIEW_PORT}`;
