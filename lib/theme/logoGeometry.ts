/** Two hulls, one ahead of the other, on a square of `size` units. */
export const LOGO_GEOMETRY = {
  size: 24,
  hullPath: 'M0,-9 C3.1,-4 3.1,4 0,9 C-3.1,4 -3.1,-4 0,-9Z',
  trailingHullTransform: 'translate(7 14.6) rotate(22)',
  leadingHullTransform: 'translate(17 9.4) rotate(22)',
};
