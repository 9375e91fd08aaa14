/** The chart library gives each bar a tab stop, even when it cannot be pressed. */
export const inertProps: object = { inert: true };
