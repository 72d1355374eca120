// The guest session's storage. Images are ArrayBuffers, because Safari rejects Blobs in private
// tabs and fails on them intermittently elsewhere.

const DATABASE_NAME = 'unspool'
const STORE_NAME = 'records'

// A request on a connection that iOS severed in the background can stay pending forever.
const OPERATION_TIMEOUT_MS = 5000

function openDatabase () {
  return new Promise((resolve, reject) => {
    const request = window.indexedDB.open(DATABASE_NAME, 1)
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME)
    request.onsuccess = () => {
      const database = request.result
      database.onversionchange = () => database.close()
      resolve(database)
    }
    request.onerror = () => reject(request.error)
  })
}

// Resolves on commit, not on the request's success: a full disk aborts the transaction after it.
function runTransaction ({ database, mode, createRequest }) {
  return new Promise((resolve, reject) => {
    const transaction = database.transaction(STORE_NAME, mode, { durability: 'strict' })
    const request = createRequest(transaction.objectStore(STORE_NAME))
    transaction.oncomplete = () => resolve(request.result)
    transaction.onabort = () => reject(transaction.error)
  })
}

function rejectAfterTimeout (promise) {
  return new Promise((resolve, reject) => {
    const error = new Error(`IndexedDB did not answer within ${OPERATION_TIMEOUT_MS} ms`)
    const timer = setTimeout(reject, OPERATION_TIMEOUT_MS, error)
    promise.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}

export function createIndexedDbStorage ({ joinCode }) {
  let connection = null

  async function attemptOperation (mode, createRequest) {
    connection ??= openDatabase()
    try {
      const result = connection.then(database => runTransaction({ database, mode, createRequest }))
      return await rejectAfterTimeout(result)
    } catch (error) {
      connection?.then(database => database.close(), () => {})
      connection = null
      throw error
    }
  }

  // The second attempt runs on a new connection.
  function runOperation (mode, createRequest) {
    return attemptOperation(mode, createRequest).catch(() => attemptOperation(mode, createRequest))
  }

  const readRecord = (type, id) => runOperation('readonly', store => store.get([joinCode, type, id]))
  const writeRecord = (type, id, value) => {
    return runOperation('readwrite', store => store.put(value, [joinCode, type, id]))
  }

  return {
    readValue: key => readRecord('value', key),
    writeValue: (key, value) => writeRecord('value', key, value),
    // An array sorts after every string, so this range holds all of the event's shots.
    listShots: () => runOperation('readonly', store => {
      return store.getAll(window.IDBKeyRange.bound([joinCode, 'shot'], [joinCode, 'shot', []]))
    }),
    writeShot: shot => writeRecord('shot', shot.clientId, shot),
    readImage: clientId => readRecord('image', clientId),
    writeImage: (clientId, image) => writeRecord('image', clientId, image),
    deleteImage: clientId => runOperation('readwrite', store => store.delete([joinCode, 'image', clientId]))
  }
}
