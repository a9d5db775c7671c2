// The one way in to expo-audio. It is loaded on first use, and so is one file of the web build.
export {
  createAudioPlayer,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
export { useRecording } from './recorder';
