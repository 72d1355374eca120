// "9,600"
export function formatNumber (number) {
  return String(number).replace(/\B(?=(\d{3})+$)/g, ',')
}

// "1 photo", "9,600 photos"
export function formatCount (count, noun) {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`
}
