import assert from 'node:assert/strict'
import { Writable } from 'node:stream'
import { test } from 'node:test'

import { Reader } from '@zip.js/zip.js'
import fc from 'fast-check'

import { writeArchive } from '#src/exports/archive.js'
import { describeEntry, getEventFileName } from '#src/exports/file-names.js'
import { listArchiveEntries, readEntryContent } from '#test/support/archives.js'

const PROPERTY_OPTIONS = { seed: 5, numRuns: 300 }
const TAKEN_AT = new Date('2031-06-21T16:42:07Z')

function getEntryName ({ guestName = 'Sam', index = 0, photoCount = 1 }) {
  const photo = { guest_name: guestName, taken_at: TAKEN_AT }
  return describeEntry({ photo, index, photoCount, timeZone: 'UTC' }).name
}

function assertSafeFileName (name) {
  assert.doesNotMatch(name, /[<>:"/\\|?*\p{Cc}\p{Cs}]|^[. ]|[. ]$/u)
  assert.ok(Buffer.byteLength(name) <= 255)
}

/** Reads a list of chunks as one file. A repeated chunk takes memory once. */
class ChunkReader extends Reader {
  constructor (chunks) {
    super()
    this.chunks = chunks
    this.size = chunks.reduce((total, chunk) => total + chunk.length, 0)
  }

  async readUint8Array (offset, length) {
    const parts = []
    let start = offset
    for (const chunk of this.chunks) {
      parts.push(chunk.subarray(Math.max(0, start), Math.max(0, start + length)))
      start -= chunk.length
    }
    return new Uint8Array(Buffer.concat(parts))
  }
}

async function writeChunks (entries) {
  const chunks = []
  const output = new Writable({
    write (chunk, encoding, callback) {
      chunks.push(chunk)
      callback()
    }
  })
  await writeArchive({ entries, output })
  return chunks
}

async function writeAndListEntries (entries) {
  return listArchiveEntries(new ChunkReader(await writeChunks(entries)))
}

test('writes ZIP64, so that an entry past 4 GiB can be read', async () => {
  const filler = Buffer.alloc(64 * 1024 * 1024)
  const entries = [
    ...Array.from({ length: 64 }, (_, index) => ({ name: `${index}`, date: TAKEN_AT, content: filler })),
    { name: 'last', date: TAKEN_AT, content: Buffer.from('past 4 GiB') }
  ]

  const lastEntry = (await writeAndListEntries(entries)).at(-1)

  assert.ok(lastEntry.offset > 2 ** 32)
  assert.equal(String(await readEntryContent(lastEntry)), 'past 4 GiB')
})

test('dates an entry with the local time of its event', async () => {
  const photo = { guest_name: 'Sam', taken_at: TAKEN_AT }
  const description = describeEntry({ photo, index: 0, photoCount: 1, timeZone: 'Asia/Kolkata' })

  const [{ lastModDate }] = await writeAndListEntries([{ ...description, content: Buffer.from('x') }])

  assert.deepEqual([lastModDate.getHours(), lastModDate.getMinutes()], [22, 12])
})

test('marks an entry as UTF-8 and made on Unix, which `unzip` needs to keep its name', async () => {
  const [entry] = await writeAndListEntries([{ name: 'Zoë.jpg', date: TAKEN_AT, content: Buffer.from('x') }])
  assert.deepEqual([entry.filenameUTF8, entry.msDosCompatible], [true, false])
})

test('reads no further ahead than the output accepts', async () => {
  let readCount = 0
  let maxLead = 0
  let writtenCount = 0
  const content = Buffer.alloc(500_000)
  function * generateEntries () {
    while (readCount++ < 100) yield { name: `${readCount}`, date: TAKEN_AT, content }
  }
  const output = new Writable({
    write (chunk, encoding, callback) {
      if (chunk === content) maxLead = Math.max(maxLead, readCount - ++writtenCount)
      setImmediate(callback)
    }
  })

  await writeArchive({ entries: generateEntries(), output })

  assert.equal(writtenCount, 100)
  assert.ok(maxLead <= 3, `read ${maxLead} entries ahead`)
})

test('writes the records of many entries in a few chunks', async () => {
  const entries = Array.from({ length: 2000 }, (_, index) =>
    ({ name: `${index}`, date: TAKEN_AT, content: Buffer.from('x') }))

  const chunks = await writeChunks(entries)

  assert.ok(chunks.length < 20, `wrote ${chunks.length} chunks`)
})

test('an archive reads back whole, for any mix of small and large entries', async () => {
  const anySizes = fc.array(fc.oneof(fc.nat(100), fc.nat(40_000)), { minLength: 1, maxLength: 12 })
  await fc.assert(fc.asyncProperty(anySizes, async sizes => {
    const contents = sizes.map((size, index) => Buffer.alloc(size, index))
    const entries = await writeAndListEntries(
      contents.map((content, index) => ({ name: `${index}`, date: TAKEN_AT, content })))
    assert.deepEqual(await Promise.all(entries.map(readEntryContent)), contents)
  }), { ...PROPERTY_OPTIONS, numRuns: 40 })
})

test('entry names sort in album order', () => {
  fc.assert(fc.property(
    fc.nat(20_000), fc.integer({ min: 1, max: 20_000 }), fc.string(), fc.string(),
    (index, distance, firstName, secondName) => {
      const photoCount = index + distance + 1
      return getEntryName({ guestName: firstName, index, photoCount }) <
        getEntryName({ guestName: secondName, index: index + distance, photoCount })
    }
  ), PROPERTY_OPTIONS)
})

test('any name gives file names that are safe on Windows and macOS', () => {
  const anyName = fc.oneof(
    fc.string({ maxLength: 60 }),
    fc.string({ unit: 'binary', maxLength: 60, size: 'max' }),
    fc.constantFrom('../..', 'NUL', '.hidden', '🥂'.repeat(60))
  )
  fc.assert(fc.property(anyName, name => {
    assertSafeFileName(getEntryName({ guestName: name }))
    assertSafeFileName(getEventFileName({ event: { name }, extension: 'zip' }))
  }), PROPERTY_OPTIONS)
})
