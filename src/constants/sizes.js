export const GAP = { tiny: 4, small: 8, medium: 16, large: 24, huge: 32 };

export const CORNER = {
  tile: 12,
  input: 16,
  button: 18,
  card: 20,
  sheet: 24,
  header: 28,
  pill: 99,
};

export const TOUCH_TARGET = 48;
