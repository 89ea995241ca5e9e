// A new recap must be served within 180 s. The poll takes up to 125 s of that, and these two 35 s.
export const RESPONSE_CACHE_TTL_MS = 5000;
export const PUBLIC_CACHE_CONTROL = 'public, max-age=30';
