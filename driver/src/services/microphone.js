const audio = () => import('./audio');

export const microphonePermission = {
  read: async () => (await audio()).getRecordingPermissionsAsync(),
  request: async () => (await audio()).requestRecordingPermissionsAsync(),
};
