export const PRESS_HIGHLIGHT = { secondary: ['triceps', 'front_deltoid'] } as const;
export const TRICEPS_PRESS_HIGHLIGHT = { secondary: ['chest', 'front_deltoid'] } as const;
export const OVERHEAD_PRESS_HIGHLIGHT = { primary: ['front_deltoid', 'side_deltoid'] } as const;
