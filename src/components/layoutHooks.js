import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { MIN_EDGE_INSET } from '../constants/layout';

const MIN_REGULAR_HEIGHT = 700;

/** Returns the safe-area insets, with a minimum margin at the top and bottom. */
export function useEdgeInsets() {
  const insets = useSafeAreaInsets();
  return {
    ...insets,
    top: insets.top + MIN_EDGE_INSET,
    bottom: Math.max(insets.bottom, MIN_EDGE_INSET),
  };
}

/** Returns the size of the window inside the edge insets. */
export function useContentArea() {
  const frame = useSafeAreaFrame();
  const insets = useEdgeInsets();
  const height = frame.height - insets.top - insets.bottom;
  return { width: frame.width, height, isCompact: height < MIN_REGULAR_HEIGHT };
}
