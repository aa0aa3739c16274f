/** Reanimated skips the animation when the system asks for reduced motion. */
export const SPRING = { damping: 30, stiffness: 320, mass: 0.8 }
