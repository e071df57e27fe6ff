export const TAB_BAR_HEIGHT = 64;
export const MIN_EDGE_INSET = 12;

export const SPRING_CONFIG = { damping: 14, stiffness: 260, mass: 0.8 };
