export const TAB_BAR_HEIGHT = 64;
export const MIN_EDGE_INSET = 12;
export const SCREEN_GUTTER = 20;
export const MAX_CONTENT_WIDTH = 640;

export const SPRING_CONFIG = { damping: 14, stiffness: 260, mass: 0.8 };
