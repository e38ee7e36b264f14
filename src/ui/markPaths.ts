/** The buoy mark in a 132 × 132 view box. The app icons are generated from these paths. */
export const MARK_SIZE = 132;
export const MARK_STROKE_WIDTH = 4;

export const MARK_PATHS = {
  body: "M46 84a3 3 0 0 1-3-3c0-12 10-22 23-22s23 10 23 22a3 3 0 0 1-3 3zM66 32a6 6 0 1 0 0 12a6 6 0 0 0 0-12z",
  lines:
    "M66 40v20M53 27c-6 7-6 15 0 22M79 27c6 7 6 15 0 22M26 94q6.7-5 13.3 0t13.4 0t13.3 0t13.3 0t13.4 0t13.3 0",
  reflection: "M46 107q6.7-5 13.3 0t13.4 0t13.3 0",
};
