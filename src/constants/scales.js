/** The drawing of the scales on a 100 × 100 grid, as on the app's icon. */
export const SCALES = {
  frame: 'M50 12V86M34 87H66M20 29Q35 29 50 21Q65 29 80 29',
  cords: 'M20 30L7 60H33ZM80 30L67 60H93Z',
  pans: 'M4 59H36A16 14 0 0 1 4 59ZM64 59H96A16 14 0 0 1 64 59Z',
};
