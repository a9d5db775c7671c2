export const clipboard = { text: '' };

export async function setStringAsync(text) {
  clipboard.text = text;
  return true;
}
