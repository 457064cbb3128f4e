/** Colors of the mood characters, which are the same in both themes. */
export const artworkColors = {
  face: '#24302A',
  cheek: '#F08F6B',
  sun: '#F8C653',
  sunRay: '#F2B33D',
  raindrop: '#5B95C6',
  cloud1: '#9891D0',
  cloud2: '#8DB9DE',
  cloud3: '#B2C8C7',
  cloud4: '#A8D39A',
} as const;

/** The colors of assets/art/app-icon.svg. */
export const appIconColors = {
  sky: '#FDEFC9',
  halo: '#FBDF98',
  sun: '#F6BC45',
  farHill: '#8FB88F',
  nearHill: '#5E9470',
  tree: '#35624A',
} as const;
