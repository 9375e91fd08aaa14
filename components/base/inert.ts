/** Props that keep the keyboard out of a drawing. Phones need none. */
export const inertProps: object = {};
