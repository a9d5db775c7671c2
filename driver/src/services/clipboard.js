import { setStringAsync } from 'expo-clipboard';

/** Resolves to false where the system refuses. */
export const copyText = (text) => setStringAsync(text);
