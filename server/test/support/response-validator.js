// Checks the status, media type and JSON body of every response against openapi.yaml.

import fs from 'node:fs'

import Ajv from 'ajv/dist/2020.js'
import addFormats from 'ajv-formats'
import YAML from 'yaml'

import { API_SPEC_PATH } from '#src/http/middleware.js'

const spec = YAML.parse(fs.readFileSync(API_SPEC_PATH, 'utf8'))
const ajv = addFormats(new Ajv({ strict: false }))
ajv.addSchema(spec, 'openapi.yaml')

const routes = Object.keys(spec.paths).map(path => ({
  path,
  pattern: new RegExp(`^${path.replaceAll('.', '\\.').replace(/\{\w+\}/g, '[^/]+')}$`)
}))

const escapePointer = segment => encodeURIComponent(segment.replaceAll('/', '~1'))

function findViolation ({ method, pathname, status, mediaType, body }) {
  const path = routes.find(route => route.pattern.test(pathname))?.path
  const responses = spec.paths[path]?.[method]?.responses
  if (!responses) return undefined

  const key = status in responses || status < 400 ? status : 'default'
  if (!responses[key]) return `status ${status} is not documented`
  const reference = responses[key].$ref
  const { content } = reference ? spec.components.responses[reference.split('/').at(-1)] : responses[key]
  if (!content) return body === undefined ? undefined : 'the response must have no JSON body'
  if (!content[mediaType]) return `media type ${mediaType} is not documented`
  if (!content[mediaType].schema) return undefined

  const pointer = reference ?? `#/paths/${escapePointer(path)}/${method}/responses/${key}`
  const validate = ajv.getSchema(`openapi.yaml${pointer}/content/${escapePointer(mediaType)}/schema`)
  return validate(body) ? undefined : ajv.errorsText(validate.errors)
}

export function createResponseValidator ({ onViolation }) {
  return function validateResponse (request, response, next) {
    const method = request.method.toLowerCase()
    const pathname = request.path
    let body

    const sendJson = response.json
    response.json = value => {
      body = JSON.parse(JSON.stringify(value))
      return sendJson.call(response, value)
    }
    response.on('finish', () => {
      const status = response.statusCode
      const mediaType = response.get('Content-Type')?.split(';')[0]
      const violation = findViolation({ method, pathname, status, mediaType, body })
      if (violation) onViolation(`${request.method} ${pathname} ${status}: ${violation}`)
    })
    next()
  }
}
