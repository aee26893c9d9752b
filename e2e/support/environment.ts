export const PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT ?? 8091);
export const API_PORT = Number(process.env.E2E_API_PORT ?? 8092);
