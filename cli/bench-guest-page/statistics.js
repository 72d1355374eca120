export const BYTES_PER_KB = 1000

export function getPercentile (values, percent) {
  return values.toSorted((left, right) => left - right)[Math.ceil(values.length * percent / 100) - 1]
}

export const getMedian = values => getPercentile(values, 50)
