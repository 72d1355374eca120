// Each look's shader uniforms. Triples are red, green and blue, from 0 to 1.

const VIDEO_LUMA_WEIGHTS = [0.299, 0.587, 0.114]

export const FILM_STOCKS = {
  normal: {
    lumaWeights: VIDEO_LUMA_WEIGHTS,
    saturation: [1.03],
    exposure: [1.12, 1.11, 1.09],
    contrast: [0.3],
    midtoneShift: [0, 0, 0],
    shadowColor: [0.014, 0.014, 0.018],
    highlightColor: [1, 0.995, 0.985],
    glowThreshold: [0.87],
    glowColor: [0.2, 0.17, 0.13],
    vignette: [0.14],
    grainAmount: [0.04]
  },
  retro: {
    lumaWeights: VIDEO_LUMA_WEIGHTS,
    saturation: [0.84],
    exposure: [1.44, 1.26, 1.11],
    contrast: [0.52],
    midtoneShift: [0.006, 0, 0],
    shadowColor: [0.078, 0.082, 0.054],
    highlightColor: [1, 0.962, 0.885],
    glowThreshold: [0.87],
    glowColor: [1.05, 0.26, 0.07],
    vignette: [0.48],
    grainAmount: [0.085]
  },
  bw: {
    lumaWeights: [0.5, 0.4, 0.1],
    saturation: [0],
    exposure: [1.06, 1.06, 1.06],
    contrast: [0.7],
    midtoneShift: [0, 0, 0],
    shadowColor: [0.004, 0.004, 0.004],
    highlightColor: [0.985, 0.985, 0.985],
    glowThreshold: [0.85],
    glowColor: [0.55, 0.55, 0.55],
    vignette: [0.3],
    grainAmount: [0.12]
  }
}
