export const microphonePermission = {
  // In a browser expo-audio's own check shows the prompt, and a driver who records nothing should never see it.
  async read() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return { status: state === 'prompt' ? 'undetermined' : state, canAskAgain: true };
  },
  request: async () => (await import('./audio')).requestRecordingPermissionsAsync(),
};
