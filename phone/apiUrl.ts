// Babel replaces this name with the value that apiUrl.config.js reads.
declare const CHULGO_API_URL: string;

export const apiUrl = CHULGO_API_URL;
