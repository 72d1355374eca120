/** Returns `enqueue(operation)`, which runs async operations one at a time, in call order. */
export function createOperationQueue () {
  let lastOperation = Promise.resolve()

  return function enqueue (operation) {
    lastOperation = lastOperation.then(operation, operation)
    return lastOperation
  }
}
