import { Vibration } from 'react-native';

/** One short buzz, for a driver whose eyes are on the parcel. */
export const buzz = () => Vibration.vibrate(40);
