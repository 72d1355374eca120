// React Native scales text by a system setting, which a browser cannot emulate. This also enlarges
// text that has a lower `maxFontSizeMultiplier` of its own, such as headers, tabs and badges.
function enlargeText (app) {
  return app.evaluate(() => {
    const sizes = [...document.querySelectorAll('#root [dir], span, input')].map(element => {
      const { fontFamily, fontSize, lineHeight } = window.getComputedStyle(element)
      return { element, fontFamily, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) }
    })
    for (const { element, fontFamily, fontSize, lineHeight } of sizes) {
      if (fontFamily.includes('Material') || element.closest('[role=timer], [aria-label=Unspool]')) continue
      const scale = fontFamily.includes('Departure') ? 1.3 : 2
      element.style.fontSize = `${fontSize * scale}px`
      element.style.lineHeight = `${lineHeight * scale}px`
    }
  })
}

/** Wraps a scenario, so that its page shows text at 200%. */
export function withLargeText (arrange) {
  return async environment => {
    const app = await arrange(environment)
    await enlargeText(app)
    return app
  }
}
