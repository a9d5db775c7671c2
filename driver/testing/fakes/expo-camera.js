// A camera whose permission and pictures a test sets through `camera`.
import { disk } from 'expo-file-system';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { createPermission } from '../permission';

export const camera = { permission: createPermission(), picture: { width: 4032, height: 3024 } };

export const Camera = {
  getCameraPermissionsAsync: camera.permission.get,
  requestCameraPermissionsAsync: camera.permission.request,
};

export function CameraView({ ref, onCameraReady, ...props }) {
  useEffect(() => void onCameraReady?.(), [onCameraReady]);
  useImperativeHandle(ref, () => ({
    async takePictureAsync() {
      const uri = `file:///cache/${camera.picture.width}x${camera.picture.height}.raw`;
      disk.files.set(uri, 'picture');
      return { uri };
    },
  }));
  return <View testID="camera" {...props} />;
}
