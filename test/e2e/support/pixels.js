import sharp from 'sharp'

// `region` is { left, top, width, height } in pixels. Returns the mean of each channel, 0 to 255.
export async function getMeanColor (image, region) {
  const pixels = await (region ? sharp(image).extract(region) : sharp(image)).png().toBuffer()
  const [red, green, blue] = (await sharp(pixels).stats()).channels.map(channel => channel.mean)
  return { red, green, blue, grey: (red + green + blue) / 3 }
}

export async function getGreyDeviation (image, region) {
  const pixels = await sharp(image).extract(region).greyscale().png().toBuffer()
  return (await sharp(pixels).stats()).channels[0].stdev
}

// The mean absolute difference per channel, after resizing both images to `size`.
export async function getMeanDifference ({ images, size }) {
  const [first, second] = await Promise.all(images.map(image => {
    return sharp(image).resize({ ...size, fit: 'fill' }).removeAlpha().raw().toBuffer()
  }))
  return first.reduce((sum, level, index) => sum + Math.abs(level - second[index]), 0) / first.length
}
