// A device whose tabs share storage and locks. A closed tab stops at its next storage or network
// call and drops its locks, as an unloaded page does.

import { createGuestSession } from '#shared/guest/session.js'
import { JOIN_CODE } from './fake-server.js'

const waitForever = () => new Promise(() => {})

function createMemoryStorage () {
  const values = new Map()
  const shots = new Map()
  const images = new Map()
  const faults = { isFull: false }

  function write (map, key, value) {
    if (faults.isFull) throw new Error('QuotaExceededError')
    map.set(key, structuredClone(value))
  }

  const methods = {
    readValue: key => structuredClone(values.get(key)),
    writeValue: (key, value) => write(values, key, value),
    listShots: () => structuredClone([...shots.values()]),
    writeShot: shot => write(shots, shot.clientId, shot),
    readImage: clientId => images.get(clientId),
    writeImage: (clientId, image) => write(images, clientId, image),
    deleteImage: clientId => images.delete(clientId)
  }
  return { methods, values, shots, images, faults }
}

export function createFakeDevice ({ network, clock, clockErrorMs = 0 }) {
  const storage = createMemoryStorage()
  const lockQueues = { roll: Promise.resolve(), upload: Promise.resolve() }
  const changeListeners = new Set()
  const telemetryNames = []
  let idCount = 0

  function openTab () {
    let isClosed = false
    let changeListener
    let releaseLocks
    const closed = new Promise(resolve => { releaseLocks = resolve })

    const guardMethod = method => async (...parameters) => {
      if (isClosed) return waitForever()
      const result = await method(...parameters)
      return isClosed ? waitForever() : result
    }

    function runExclusive (name, task) {
      const result = lockQueues[name].then(guardMethod(task))
      lockQueues[name] = lockQueues[name].then(() => Promise.race([result.catch(() => {}), closed]))
      return result
    }

    const storageEntries = Object.entries(storage.methods)
      .map(([name, method]) => [name, guardMethod(method)])
    const session = createGuestSession({
      joinCode: JOIN_CODE,
      storage: Object.fromEntries(storageEntries),
      transport: { request: guardMethod(network.request) },
      openStream: network.openStream,
      createId: () => `shot-${++idCount}`,
      telemetry: { report: name => telemetryNames.push(name) },
      clock: { ...clock, now: () => clock.now() + clockErrorMs },
      random: () => 0.5,
      tabs: {
        runExclusive,
        notifyChange: () => changeListeners.forEach(listener => listener !== changeListener && listener()),
        subscribe (listener) {
          changeListener = listener
          changeListeners.add(listener)
        }
      }
    })
    session.start()

    function close () {
      isClosed = true
      changeListeners.delete(changeListener)
      session.stop()
      releaseLocks()
    }
    return { session, close }
  }

  return { storage, telemetryNames, openTab }
}
