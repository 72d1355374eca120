import assert from 'node:assert/strict'

export function assertError (response, status, code) {
  assert.deepEqual({ status: response.status, code: response.body?.error?.code }, { status, code })
}

/** Returns, for example, `{ 201: 16, '409 roll_finished': 48 }`. */
export function countOutcomes (responses) {
  const counts = {}
  for (const response of responses) {
    const outcome = describeOutcome(response)
    counts[outcome] = (counts[outcome] ?? 0) + 1
  }
  return counts
}

export function describeOutcome ({ status, body }) {
  return body?.error ? `${status} ${body.error.code}` : String(status)
}
