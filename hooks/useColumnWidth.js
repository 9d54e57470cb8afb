import { useWindowDimensions } from 'react-native';

import { spacing } from '../constants/theme';

export const COLUMN_GAP = spacing.md;

/** Returns the width of one of `columnCount` equal columns between the page margins. */
export function useColumnWidth(columnCount) {
  const { width } = useWindowDimensions();
  return Math.floor((width - 2 * spacing.lg - (columnCount - 1) * COLUMN_GAP) / columnCount);
}
