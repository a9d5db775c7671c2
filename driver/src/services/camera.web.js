// The browser's camera. expo-camera opens it at 640 × 480, too coarse for a small label, and never opens it again after
// the system has taken it away. Load this module only where it is used.
import { LIMITS } from '@route-manager/core/limits';
import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

// A browser gives the size nearest to this, and turns it when the phone is upright.
const PICTURE = { video: { facingMode: 'environment', width: 1920, height: 1440 } };
const FILLING = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };
const SCAN_GAP_MS = 200;

// The reader's WebAssembly comes from our own server, in place of a CDN.
prepareZXingModule({ overrides: { locateFile: () => require('zxing-wasm/reader/zxing_reader.wasm') } });
const detector = new BarcodeDetector();

const close = (stream) => stream?.getTracks().forEach((track) => track.stop());

// Safari and Firefox go on saying "prompt" after an answer that holds for this page only.
let answer = 'undetermined';

export const cameraPermission = {
  async read() {
    const { state } = await navigator.permissions.query({ name: 'camera' }).catch(() => ({ state: 'prompt' }));
    return { status: state === 'prompt' ? answer : state };
  },
  async request() {
    // A camera that is missing or busy is no refusal: the preview reports that.
    const error = await navigator.mediaDevices.getUserMedia(PICTURE).then(close, (failure) => failure);
    answer = error?.name === 'NotAllowedError' ? 'denied' : 'granted';
    return { status: answer };
  },
};

async function photoOf(video) {
  const scale = Math.min(1, LIMITS.photoLongEdgePx / Math.max(video.videoWidth, video.videoHeight));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(video.videoWidth * scale);
  canvas.height = Math.round(video.videoHeight * scale);
  canvas.getContext('2d').drawImage(video, 0, 0, canvas.width, canvas.height);
  const blob = await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', 0.7));
  return { uri: URL.createObjectURL(blob), type: blob.type };
}

/** The camera's stream. It is let go while the page is hidden, and opened anew on each return or when it is taken away. */
function useStream(onError) {
  const [stream, setStream] = useState(null);
  const fail = useEffectEvent(onError);
  useEffect(() => {
    let opening = null;
    const release = () => opening?.then(close);
    function open() {
      release();
      opening = document.hidden ? null : navigator.mediaDevices.getUserMedia(PICTURE).catch(() => void fail());
      opening?.then((opened) => {
        opened?.getVideoTracks()[0].addEventListener('ended', open);
        setStream(opened);
      });
    }
    open();
    document.addEventListener('visibilitychange', open);
    return () => {
      document.removeEventListener('visibilitychange', open);
      release();
    };
  }, []);
  return stream;
}

/** The live picture. It reads barcodes when given `onCode`; its ref's `takePhoto()` resolves to `{ uri, type }`. */
export function CameraPreview({ ref, torch, onCode, onReady, onError }) {
  const video = useRef(null);
  const stream = useStream(onError);
  useImperativeHandle(ref, () => ({ takePhoto: () => photoOf(video.current) }));

  useEffect(() => {
    video.current.srcObject = stream ?? null;
  }, [stream]);

  useEffect(() => {
    const [track] = stream?.getVideoTracks() ?? [];
    if (!track?.getCapabilities?.().torch) return;
    // New constraints replace the old, and they are refused once the track has ended.
    track.applyConstraints({ ...PICTURE.video, advanced: [{ torch }] }).catch(() => undefined);
  }, [stream, torch]);

  const report = useEffectEvent((code) => onCode?.(code));
  const isScanner = Boolean(onCode);
  useEffect(() => {
    let isWanted = isScanner;
    async function scan() {
      if (!isWanted) return;
      // This rejects until the picture has its first frame.
      const found = await detector.detect(video.current).catch(() => []);
      if (isWanted) found.forEach(({ rawValue }) => report(rawValue));
      setTimeout(scan, SCAN_GAP_MS);
    }
    scan();
    return () => void (isWanted = false);
  }, [isScanner]);

  return <video ref={video} autoPlay playsInline muted style={FILLING} onPlaying={onReady} />;
}
