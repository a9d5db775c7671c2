import { LIMITS } from '@route-manager/core/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** A JPEG of the picture, with its long edge brought down to the limit. A smaller one is never enlarged. */
export async function shrinkPhoto({ uri }) {
  const context = ImageManipulator.manipulate(uri);
  // Measured after decoding, which turns the picture upright; the camera's own figures may be the sensor's.
  const upright = await context.renderAsync();
  const longEdge = upright.width >= upright.height ? 'width' : 'height';
  if (upright[longEdge] > LIMITS.photoLongEdgePx) context.resize({ [longEdge]: LIMITS.photoLongEdgePx });

  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 });
  // Decoded pictures are large, and the garbage collector does not see their size.
  [context, upright, image].forEach((held) => held.release());
  return { uri: saved.uri, type: 'image/jpeg' };
}
