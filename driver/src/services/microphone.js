import { Platform } from 'react-native';

const audio = () => import('./audio');

export const microphonePermission = {
  async read() {
    if (Platform.OS !== 'web') return (await audio()).getRecordingPermissionsAsync();
    // In a browser expo-audio's own check shows the prompt, and a driver who records nothing should never see it.
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return { status: state === 'prompt' ? 'undetermined' : state, canAskAgain: true };
  },
  request: async () => (await audio()).requestRecordingPermissionsAsync(),
};
