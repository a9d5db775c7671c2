/** No outside link opens a screen of the phone app. */
export const linking = undefined;
