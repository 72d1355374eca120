// Hands PostgreSQL notifications to this process's subscribers.

import { EventEmitter } from 'node:events'

import pg from 'pg'

import { createConnectionOptions } from '#src/database.js'
import { CHANNEL } from '#src/streams/topics.js'

const RECONNECT_DELAY_MS = 1000
const ALL_SUBSCRIBERS = Symbol('all subscribers')
const CLOSE_MESSAGE = { type: 'close' }

export async function startStreamHub ({ config, logger }) {
  const emitter = new EventEmitter().setMaxListeners(0)
  let client
  let reconnectTimer
  let isStopped = false

  function dispatch ({ payload }) {
    const { topic, ...message } = JSON.parse(payload)
    emitter.emit(topic, message)
  }

  function scheduleReconnect () {
    if (!isStopped) reconnectTimer = setTimeout(listen, RECONNECT_DELAY_MS)
  }

  async function listen () {
    client = new pg.Client(createConnectionOptions(config.databaseUrl))
    client.on('notification', dispatch)
    client.on('error', error => logger.warn({ err: error }, 'LISTEN connection failed'))
    client.once('end', scheduleReconnect)
    try {
      await client.connect()
      await client.query(`LISTEN ${CHANNEL}`)
      // Open streams may have missed messages. Their clients reconnect and refetch.
      emitter.emit(ALL_SUBSCRIBERS, CLOSE_MESSAGE)
    } catch (error) {
      logger.warn({ err: error }, 'LISTEN connection could not be opened')
      await client.end()
    }
  }

  await listen()

  return {
    /** Returns the function that unsubscribes. A `close` message asks the listener to end. */
    subscribe (topics, listener) {
      const names = [...topics, ALL_SUBSCRIBERS]
      for (const name of names) emitter.on(name, listener)
      if (isStopped) setImmediate(listener, CLOSE_MESSAGE)
      return () => {
        for (const name of names) emitter.off(name, listener)
      }
    },

    countSubscribers: topic => emitter.listenerCount(topic),

    async stop () {
      isStopped = true
      clearTimeout(reconnectTimer)
      emitter.emit(ALL_SUBSCRIBERS, CLOSE_MESSAGE)
      await client.end()
    }
  }
}
