// Writes the native projects' icons, launch images and colors from the design tokens.

import { mkdir, writeFile } from 'node:fs/promises'
import { dirname } from 'node:path'
import sharp from 'sharp'
import { colors } from '#shared/tokens.js'
import { GRID_SIZE, LETTERS_PATH, drawIcon, drawSprockets } from './generate-icons/artwork.js'

const APP_CATALOG = 'ios/Unspool/Images.xcassets'
const WIDGET_CATALOG = 'ios/UnspoolWidgets/Assets.xcassets'
const APP_RESOURCES = 'android/app/src/main/res'
const LIVE_ACTIVITY_RESOURCES = 'modules/live-activity/android/src/main/res'
const GENERATED_NOTICE = '<!-- Written by `npm run generate:icons`. -->'

const LAUNCH_LOGO_POINTS = 120
// A launcher shows the middle 72 of an adaptive icon's 108 dp, and may mask it to a circle.
const ADAPTIVE_ICON_DP = 108
const ADAPTIVE_ICON_MARGIN = 6
const XXXHDPI_SCALE = 4

async function writeOutput (path, contents) {
  await mkdir(dirname(path), { recursive: true })
  await writeFile(path, contents)
}

async function writePng ({ path, svg, size }) {
  await writeOutput(path, await sharp(svg).resize(size).removeAlpha().png().toBuffer())
}

function writeCatalogContents (directory, contents = {}) {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2)
  return writeOutput(`${directory}/Contents.json`, `${json}\n`)
}

function writeColorSet (directory, hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(byte => `0x${byte.toUpperCase()}`)
  const color = { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } }
  return writeCatalogContents(directory, { colors: [{ idiom: 'universal', color }] })
}

function writeAndroidColors (directory, colorsByName) {
  const lines = Object.entries(colorsByName).map(([name, hex]) => `  <color name="${name}">${hex}</color>\n`)
  const xml = `${GENERATED_NOTICE}\n<resources>\n${lines.join('')}</resources>\n`
  return writeOutput(`${directory}/values/colors.xml`, xml)
}

/** Android reads only the alpha channel of a themed or notification icon. */
function writeSilhouette ({ path, sizeDp, margin, holeCount }) {
  const viewportSize = GRID_SIZE + 2 * margin
  return writeOutput(path, `${GENERATED_NOTICE}
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="${sizeDp}dp"
  android:height="${sizeDp}dp"
  android:viewportWidth="${viewportSize}"
  android:viewportHeight="${viewportSize}">
  <group android:translateX="${margin}" android:translateY="${margin}">
    <path android:fillColor="${colors.light.paper}" android:pathData="${LETTERS_PATH}" />
    <path android:fillColor="${colors.light.paper}" android:pathData="${drawSprockets(holeCount)}" />
  </group>
</vector>
`)
}

async function writeIosAssets () {
  const svg = drawIcon()

  await writeCatalogContents(APP_CATALOG)
  await writePng({ path: `${APP_CATALOG}/AppIcon.appiconset/icon.png`, svg, size: 1024 })
  await writeCatalogContents(`${APP_CATALOG}/AppIcon.appiconset`, {
    images: [{ filename: 'icon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' }]
  })

  const images = []
  for (const scale of [2, 3]) {
    const filename = `logo@${scale}x.png`
    const size = LAUNCH_LOGO_POINTS * scale
    await writePng({ path: `${APP_CATALOG}/LaunchLogo.imageset/${filename}`, svg, size })
    images.push({ filename, idiom: 'universal', scale: `${scale}x` })
  }
  await writeCatalogContents(`${APP_CATALOG}/LaunchLogo.imageset`, { images })
  await writeColorSet(`${APP_CATALOG}/Background.colorset`, colors.light.background)

  await writeCatalogContents(WIDGET_CATALOG)
  await writeColorSet(`${WIDGET_CATALOG}/Background.colorset`, colors.dark.background)
  await writeColorSet(`${WIDGET_CATALOG}/Text.colorset`, colors.dark.text)
  await writeColorSet(`${WIDGET_CATALOG}/TextSecondary.colorset`, colors.dark.textSecondary)
}

async function writeAndroidResources () {
  await writePng({
    path: `${APP_RESOURCES}/drawable-xxxhdpi/ic_launcher_foreground.png`,
    svg: drawIcon({ margin: ADAPTIVE_ICON_MARGIN }),
    size: ADAPTIVE_ICON_DP * XXXHDPI_SCALE
  })
  await writePng({
    path: `${APP_RESOURCES}/drawable-xxxhdpi/launch_logo.png`,
    svg: drawIcon(),
    size: LAUNCH_LOGO_POINTS * XXXHDPI_SCALE
  })
  await writeSilhouette({
    path: `${APP_RESOURCES}/drawable/ic_launcher_monochrome.xml`,
    sizeDp: ADAPTIVE_ICON_DP,
    margin: ADAPTIVE_ICON_MARGIN,
    holeCount: 3
  })
  await writeAndroidColors(APP_RESOURCES, {
    accent: colors.light.accent,
    accent_text: colors.light.accentText,
    background: colors.light.background,
    icon_background: colors.dark.background
  })

  // The app's other notifications use this icon too, through resource merging.
  await writeSilhouette({
    path: `${LIVE_ACTIVITY_RESOURCES}/drawable/ic_notification.xml`,
    sizeDp: 24,
    margin: 0,
    holeCount: 5
  })
  await writeAndroidColors(LIVE_ACTIVITY_RESOURCES, { shot_counter_accent: colors.light.accent })
}

await writeIosAssets()
await writeAndroidResources()
