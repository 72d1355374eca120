import pg from 'pg'

import { createConnectionOptions } from '#src/database.js'

const UNKNOWN_DATABASE = '3D000'
const MAINTENANCE_DATABASE = 'postgres'
const DEVELOPMENT_DATABASE = 'unspool_dev'

export function replaceDatabaseName (databaseUrl, name) {
  const url = new URL(databaseUrl)
  url.pathname = `/${name}`
  return url.href
}

/** Given no database name, PostgreSQL would open the role's own database, such as `postgres`. */
export function resolveDevelopmentDatabaseUrl (databaseUrl) {
  const hasDatabaseName = new URL(databaseUrl).pathname.length > 1
  return hasDatabaseName ? databaseUrl : replaceDatabaseName(databaseUrl, DEVELOPMENT_DATABASE)
}

async function runStatement (databaseUrl, sql) {
  const client = new pg.Client(createConnectionOptions(databaseUrl))
  await client.connect()
  try {
    await client.query(sql)
  } finally {
    await client.end()
  }
}

function runMaintenanceStatement (databaseUrl, buildSql) {
  const name = pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)))
  return runStatement(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), buildSql(name))
}

export function createEmptyDatabase (databaseUrl) {
  return runMaintenanceStatement(databaseUrl, name => `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`)
}

export function dropDatabase (databaseUrl) {
  return runMaintenanceStatement(databaseUrl, name => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`)
}

export async function ensureDatabase (databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1')
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE) throw error
    await createEmptyDatabase(databaseUrl)
  }
}
