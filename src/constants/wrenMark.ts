export const WREN_MARK_VIEW_BOX = '0 0 100 100';

/** The wren, facing right, as one even-odd path: the eye and the wing are holes in the body. */
export const WREN_BODY_PATH = [
  'M96 40.5L81.5 36.5C79 30 73.5 26 66.5 26C59 26 54 30.5 50 36C46.5 41 42 44 36 44',
  'L27.5 11.5Q26.8 9 24.2 9.6Q17 11.2 11.6 15.6Q9.7 17.2 10.8 19.5L22.5 49',
  'C21.5 66 34 79 52 79C70 79 81.5 65 82.5 48Q82.7 44.5 84 43.6Z',
  'M68.2 38.2a2.9 2.9 0 1 0 5.8 0a2.9 2.9 0 1 0 -5.8 0Z',
  'M31 56C42 62.5 56 62.5 62.5 50C62 69 40 71 31 56Z',
].join('');

/** Stroked with round caps at `WREN_LEG_WIDTH`. */
export const WREN_LEGS_PATH = 'M47 77L49 90H54M58 76L61 90H66';

export const WREN_LEG_WIDTH = 3;
