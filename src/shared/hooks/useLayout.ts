import { useWindowDimensions } from 'react-native';

const RAIL_MIN_WIDTH = 700;
const SIDEBAR_MIN_WIDTH = 1000;

/** Chosen by window width, so that rotation and Split View work. */
export function useLayout() {
  const { width } = useWindowDimensions();
  return {
    /** Bottom tabs and one column. */
    isCompact: width < RAIL_MIN_WIDTH,
    /** A labelled sidebar, with list and detail side by side. */
    isExpanded: width >= SIDEBAR_MIN_WIDTH,
  };
}
