import { useWindowDimensions } from 'react-native';

import { fitSize } from '../libs/geometry';

/**
 * Returns the size that shows all of `photo` within the window's width less `margin` on each side,
 * and within `heightFraction` of the window's height.
 */
export function usePhotoSize(photo, { margin = 0, heightFraction }) {
  const window = useWindowDimensions();
  return fitSize(photo, {
    width: window.width - 2 * margin,
    height: window.height * heightFraction
  });
}
