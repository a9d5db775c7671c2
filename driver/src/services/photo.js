import { LIMITS } from '@route-manager/core/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { proofFiles } from './proof-files';

/** Replaces a capture with a JPEG whose long edge is within the limit. A smaller one is never enlarged. */
export async function shrinkPhoto({ uri }) {
  const context = ImageManipulator.manipulate(uri);
  // Measured after decoding, which turns the picture upright; the camera's own figures may be the sensor's.
  const upright = await context.renderAsync();
  const longEdge = upright.width >= upright.height ? 'width' : 'height';
  const tooLarge = upright[longEdge] > LIMITS.photoLongEdgePx;
  const image = tooLarge ? await context.resize({ [longEdge]: LIMITS.photoLongEdgePx }).renderAsync() : upright;

  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 });
  // Decoded pictures are large, and the garbage collector does not see their size.
  new Set([context, upright, image]).forEach((held) => held.release());
  await proofFiles.dropCapture(uri);
  return { uri: saved.uri, type: 'image/jpeg' };
}
