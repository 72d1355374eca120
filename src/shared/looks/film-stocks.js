// Each look's shader uniforms. Triples are red, green and blue, from 0 to 1.

const VIDEO_LUMA_WEIGHTS = [0.299, 0.587, 0.114]

export const FILM_STOCKS = {
  normal: {
    lumaWeights: VIDEO_LUMA_WEIGHTS,
    saturation: [1.04],
    exposure: [1.1, 1.09, 1.07],
    contrast: [0.22],
    midtoneShift: [0, 0, 0],
    shadowColor: [0.014, 0.014, 0.018],
    highlightColor: [1, 0.995, 0.985],
    glowThreshold: [0.8],
    glowColor: [0.16, 0.13, 0.1],
    vignette: [0.14],
    grainAmount: [0.04]
  },
  retro: {
    lumaWeights: VIDEO_LUMA_WEIGHTS,
    saturation: [0.8],
    exposure: [1.42, 1.24, 1.02],
    contrast: [0.34],
    midtoneShift: [0.012, 0, -0.012],
    shadowColor: [0.085, 0.088, 0.056],
    highlightColor: [1, 0.96, 0.865],
    glowThreshold: [0.76],
    glowColor: [0.85, 0.2, 0.05],
    vignette: [0.52],
    grainAmount: [0.085]
  },
  bw: {
    lumaWeights: [0.5, 0.4, 0.1],
    saturation: [0],
    exposure: [1.16, 1.16, 1.16],
    contrast: [0.62],
    midtoneShift: [0, 0, 0],
    shadowColor: [0.004, 0.004, 0.004],
    highlightColor: [0.985, 0.985, 0.985],
    glowThreshold: [0.72],
    glowColor: [0.36, 0.36, 0.36],
    vignette: [0.3],
    grainAmount: [0.12]
  }
}
