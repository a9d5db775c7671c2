// The phone's camera, for barcodes and for photos. Load this module only where it is used.
import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { shrinkPhoto } from './photo';

const SCANNER = {
  barcodeTypes: [
    'aztec',
    'codabar',
    'code39',
    'code93',
    'code128',
    'datamatrix',
    'ean8',
    'ean13',
    'itf14',
    'pdf417',
    'qr',
    'upc_a',
    'upc_e',
  ],
};

// The first frames are dark while the exposure settles.
const WARM_UP_MS = 400;

export const cameraPermission = {
  read: Camera.getCameraPermissionsAsync,
  request: Camera.requestCameraPermissionsAsync,
};

// Android's `data` is a display text that can drop part of the code, and its missing `raw` arrives as "null".
const codeOf = ({ raw, data }) => (raw && raw !== 'null' ? raw : data);

/** The live picture. It reads barcodes when given `onCode`; its ref's `takePhoto()` resolves to `{ uri, type }`. */
export function CameraPreview({ ref, torch, onCode, onReady, onError }) {
  const camera = useRef(null);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => shrinkPhoto(await camera.current.takePictureAsync({ quality: 0.9 })),
  }));

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      enableTorch={torch}
      barcodeScannerSettings={onCode && SCANNER}
      onBarcodeScanned={onCode && ((result) => onCode(codeOf(result)))}
      onCameraReady={onReady && (() => setTimeout(onReady, WARM_UP_MS))}
      onMountError={onError}
    />
  );
}
