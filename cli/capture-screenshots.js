// Usage: node cli/capture-screenshots.js [name filters] [--width 390]... [--out directory]
import { mkdir, readdir } from 'node:fs/promises'
import path from 'node:path'
import { parseArgs } from 'node:util'
import sharp from 'sharp'

import { colors, spacing } from '#shared/tokens.js'
import { withBuiltClients } from '#test/e2e/support/clients.js'
import { startEnvironment } from '#test/e2e/support/environment.js'

const PIXEL_RATIO = 2
// Scripted animations and image fades have no completion event that a page could be asked for.
const SETTLE_DELAY_MS = 700
const SHEET = { columnCount: 4, imageCount: 8, cellWidth: 430, cellHeight: 844, captionHeight: 24 }

async function loadScenarios (filters) {
  const fileNames = (await readdir('test/screenshots')).filter(name => name.endsWith('.js'))
  const scenariosByFile = await Promise.all(fileNames.map(async fileName => {
    const { scenarios } = await import(`#test/screenshots/${fileName}`)
    return Object.entries(scenarios).map(([name, arrange]) => ({
      name: `${path.basename(fileName, '.js')}/${name}`,
      arrange
    }))
  }))
  return scenariosByFile.flat()
    .filter(({ name }) => filters.length === 0 || filters.some(filter => name.includes(filter)))
}

async function captureScenario ({ scenario, widths, outputDirectory }) {
  const environment = await startEnvironment({
    defaultContextOptions: { deviceScaleFactor: PIXEL_RATIO }
  })
  try {
    const page = await scenario.arrange({
      ...environment,
      openApp: options => environment.openApp({ insets: '1', ...options })
    })
    const { width: initialWidth, height } = page.viewportSize()
    const filePaths = []
    for (const width of initialWidth > height ? [initialWidth] : widths) {
      const filePath = path.join(outputDirectory, `${scenario.name.replace('/', '--')}-${width}.png`)
      await page.setViewportSize({ width, height })
      await page.waitForTimeout(SETTLE_DELAY_MS)
      await page.screenshot({ path: filePath })
      filePaths.push(filePath)
    }
    return filePaths
  } finally {
    await environment.stop()
  }
}

async function createSheetLayers (filePath, index) {
  const left = spacing.md + (index % SHEET.columnCount) * (SHEET.cellWidth + spacing.md)
  const top = spacing.md +
    Math.floor(index / SHEET.columnCount) * (SHEET.captionHeight + SHEET.cellHeight + spacing.md)
  const { width } = await sharp(filePath).metadata()
  const image = await sharp(filePath)
    .resize({ width: Math.min(SHEET.cellWidth, width / PIXEL_RATIO), height: SHEET.cellHeight, fit: 'inside' })
    .toBuffer()
  const caption = { text: path.basename(filePath, '.png'), font: 'monospace 13', rgba: true }
  return [
    { input: { text: caption }, left, top },
    { input: image, left, top: top + SHEET.captionHeight }
  ]
}

async function writeContactSheet ({ filePaths, sheetPath }) {
  const rowCount = Math.ceil(filePaths.length / SHEET.columnCount)
  const canvas = {
    width: spacing.md + SHEET.columnCount * (SHEET.cellWidth + spacing.md),
    height: spacing.md + rowCount * (SHEET.captionHeight + SHEET.cellHeight + spacing.md),
    channels: 3,
    background: colors.light.border
  }
  const layers = await Promise.all(filePaths.map(createSheetLayers))
  await sharp({ create: canvas }).composite(layers.flat()).toFile(sheetPath)
}

const { positionals: filters, values: options } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string', multiple: true, default: ['390'] },
    out: { type: 'string', default: 'screenshots' }
  }
})
const widths = options.width.map(Number)
const scenarios = await loadScenarios(filters)
const filePaths = []

await mkdir(options.out, { recursive: true })
await withBuiltClients({ includesApp: scenarios.some(({ name }) => name.startsWith('app-')) }, async () => {
  for (const scenario of scenarios) {
    try {
      filePaths.push(...await captureScenario({ scenario, widths, outputDirectory: options.out }))
    } catch (error) {
      console.error(`${scenario.name} failed:`, error.message)
      process.exitCode = 1
    }
  }
})

const sheetCount = Math.ceil(filePaths.length / SHEET.imageCount)
for (let index = 0; index < sheetCount; index++) {
  await writeContactSheet({
    filePaths: filePaths.slice(index * SHEET.imageCount, (index + 1) * SHEET.imageCount),
    sheetPath: path.join(options.out, `sheet-${index + 1}.png`)
  })
}
console.log(`Wrote ${filePaths.length} screenshots and ${sheetCount} contact sheets to ${options.out}`)
