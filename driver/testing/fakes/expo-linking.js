// `opened` lists what was handed to other apps. With `noApp`, nothing on the phone takes a link.
export const links = { opened: [], noApp: false };

export async function openURL(url) {
  if (links.noApp) throw new Error(`Could not open URL '${url}'`);
  links.opened.push(url);
}

export const openSettings = () => openURL('app-settings:');
