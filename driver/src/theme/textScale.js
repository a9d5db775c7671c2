import { PixelRatio } from 'react-native';

export const textScale = PixelRatio.getFontScale();

/** A phone applies its own text size setting, so sizes pass through unchanged. */
export const scaledSize = (size) => size;
