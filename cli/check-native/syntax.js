import kotlin from '@ast-grep/lang-kotlin'
import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage } from '@ast-grep/napi'
import { DOMParser } from '@xmldom/xmldom'

import { findNativeFiles, readText } from './files.js'

registerDynamicLanguage({ kotlin, swift })

// tree-sitter recovers from an error with an ERROR node, or by inserting a token that has no text.
function findErrorNodes (node) {
  if (node.kind() === 'ERROR' || node.text() === '') return [node]
  return node.children().flatMap(findErrorNodes)
}

export function checkSourceSyntax () {
  return findNativeFiles(/\.(swift|kt)$/).flatMap(path => {
    const root = parse(path.endsWith('.kt') ? 'kotlin' : 'swift', readText(path)).root()
    return findErrorNodes(root).map(node => `${path}:${node.range().start.line + 1} has a syntax error`)
  })
}

/** Throws on malformed XML. */
export function readXml (path) {
  const parser = new DOMParser({
    onError (level, message) { throw new Error(message) }
  })
  return parser.parseFromString(readText(path), 'text/xml')
}

export function checkXmlSyntax () {
  return findNativeFiles(/\.(xml|plist|entitlements|xcprivacy|storyboard|xcscheme)$/).flatMap(path => {
    try {
      readXml(path)
      return []
    } catch (error) {
      return `${path} is malformed: ${error.message}`
    }
  })
}
