export const PRESS_HIGHLIGHT = { secondary: ['triceps', 'front_deltoid'] } as const;
export const TRICEPS_PRESS_HIGHLIGHT = { secondary: ['chest', 'front_deltoid'] } as const;
/** `gluteus_medius` colours the side of the hip, which stays in view when the seat does not. */
export const GLUTE_HIGHLIGHT = { primary: ['glutes', 'gluteus_medius'] } as const;
export const OVERHEAD_PRESS_HIGHLIGHT = { primary: ['front_deltoid', 'side_deltoid'] } as const;
