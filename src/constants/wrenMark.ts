export const WREN_MARK_VIEW_BOX = '2 0 100 100';

const OUTLINE = [
  'M97 39.5L82 37C79.5 30.5 74 26.5 66.5 26.5C58 26.5 54 32 49.5 37C46 41 42 43.5 38.5 43.5Q35.2 43.5 34.6 40',
  'L30.5 11.5Q30.1 9 27.6 9.2Q20.5 9.8 14.6 13.2Q12.5 14.5 13.3 16.8L23 46Q23.8 48.5 23.8 52',
  'C23.8 68 36 79 52.5 79C70 79 82 65.5 82.8 47Q82.9 43.2 85.5 42.4Z',
].join('');
const EYE = 'M69.2 39.6a2.6 2.6 0 1 0 5.2 0a2.6 2.6 0 1 0-5.2 0Z';
const EYE_STRIPE = 'M58 37Q66 29.6 76 34.4Q66.5 33 58 37Z';
const WING = 'M32 54C40 66 58 65 63 50C65 71 38 73 32 54Z';
const TAIL_FEATHERS = 'M18.6 16L20.4 15.4L27.4 41Z M24.4 14.2L26.2 13.8L30.6 40Z';

/** The wren, facing right. Fill it with the even-odd rule: every part but the outline is a hole. */
export const WREN_BODY_PATH = [OUTLINE, EYE, EYE_STRIPE, WING, TAIL_FEATHERS].join(' ');

/** Stroke it with round caps at `WREN_LEG_WIDTH`. */
export const WREN_LEGS_PATH = 'M47 77L50 90H55M58 76L62 90H67';

export const WREN_LEG_WIDTH = 2.6;
