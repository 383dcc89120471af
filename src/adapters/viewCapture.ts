import { File, Paths } from 'expo-file-system';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { Sharing } from '../core/sharing';

const IMAGE_WIDTH_PX = 1080;

async function captureToTemporaryFile(view: View, aspectRatio: number): Promise<string> {
  // view-shot takes the size in points on iOS and in pixels on Android.
  const width = Platform.OS === 'ios' ? IMAGE_WIDTH_PX / PixelRatio.get() : IMAGE_WIDTH_PX;
  try {
    return await captureRef(view, {
      format: 'png',
      width,
      height: Math.round(width / aspectRatio),
    });
  } catch (error) {
    if (Platform.OS !== 'ios') throw error;
    // The default iOS renderer can fail on a tall view. This one crops instead of scaling, so it
    // must capture at the view's own size.
    return captureRef(view, { format: 'png', useRenderInContext: true });
  }
}

export const captureView: Sharing['captureView'] = async (view, size) => {
  const capturePath = await captureToTemporaryFile(view, size.width / size.height);
  try {
    // iOS returns a bare path. Android may use the external cache, which has no content URI.
    const captureUri = capturePath.startsWith('file://') ? capturePath : `file://${capturePath}`;
    const imageFile = new File(Paths.cache, `amaina-${Date.now()}.png`);
    await new File(captureUri).copy(imageFile, { overwrite: true });
    return imageFile.uri;
  } finally {
    releaseCapture(capturePath);
  }
};
