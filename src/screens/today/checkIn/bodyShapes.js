// Each path draws one half of a figure whose centre line is x = 0. The other half is its mirror.

export const FIGURE_WIDTH = 140;
export const FIGURE_HEIGHT = 262;

export const HALF_OUTLINE = [
  'M-0.5 2C8 2 12 8 12 16C12 22 10 27 6.5 30', // head
  'C6.5 36 7 39 10 41C15 45 22 46 28 49C35 52 38 59 39 68', // neck and shoulder
  'C40 76 44 84 45.5 95C50 103 52 113 55 126C56 130 57 133 58 135', // outer arm
  'C62 138 65 143 66 147C65 149 63 147 62 146C63 151 63 156 60 157C56 158 53 152 52 147', // hand
  'C51 143 51 140 50.5 137C46 127 38 114 35 102C31 94 28 86 26 77', // inner arm
  'C25 88 21 98 20 108C19.5 116 24 124 25.5 136', // waist and hip
  'C28 152 26 170 22 186C21 192 24 200 24 208C24 220 19 232 18 244', // outer leg
  'C19 249 24 252 24 256C22 259 11 259 9 257C8 253 9.5 248 9.5 244', // foot
  'C9.5 232 6 220 6.5 208C6.8 200 8 194 7 187C5 174 3 160 2 147L-0.5 144Z', // inner leg
].join('');

/** `contours` outline the muscles. A marker with a nonzero `x` appears on both halves. */
export const BODY_VIEWS = {
  front: {
    contours: [
      'M3 50Q12 47 21 51M0 55V118M0 72Q13 81 25 70', // collarbone and chest
      'M10 82Q12 100 8 118M0 90H9M0 100H9M0 110H8', // abdomen
      'M20 150Q21 166 16 177M8 154Q8 168 12 177M15 202Q16 218 14 230', // leg
    ].join(''),
    markers: [
      { zone: 'shoulder', x: 29, y: 58 },
      { zone: 'elbow', x: 41, y: 99 },
      { zone: 'wrist', x: 55, y: 136 },
      { zone: 'hip', x: 15, y: 132 },
      { zone: 'knee', x: 14.5, y: 188 },
      { zone: 'ankle', x: 14, y: 242 },
    ],
  },
  back: {
    contours: [
      'M0 42V143M8 56Q8 72 14 76Q22 72 24 58M28 52Q28 64 37 70', // spine and shoulder blade
      'M23 84Q16 102 8 108M1 141Q12 153 24 142', // lat and glute
      'M15 156V178M9 212Q12 222 15 213Q19 222 22 211M15 198V213', // leg
    ].join(''),
    markers: [
      { zone: 'neck', x: 0, y: 35 },
      { zone: 'upperBack', x: 0, y: 74 },
      { zone: 'lowerBack', x: 0, y: 116 },
    ],
  },
};
