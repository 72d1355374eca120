// Checks the native projects as far as is possible without Xcode or the Android SDK.
// Each check returns the problems that it found, as sentences.

import { checkAndroidPermissions, checkAndroidResources } from './check-native/android.js'
import { checkAutolinking, checkBridgeFunctions } from './check-native/modules.js'
import { checkSourceSyntax, checkXmlSyntax } from './check-native/syntax.js'
import { checkIosFonts, checkXcodeProject } from './check-native/xcode.js'

const checks = {
  'Swift and Kotlin syntax': checkSourceSyntax,
  'Plists, manifests and resources': checkXmlSyntax,
  'Xcode project': checkXcodeProject,
  'iOS fonts': checkIosFonts,
  'Android resource references': checkAndroidResources,
  'Android permissions': checkAndroidPermissions,
  Autolinking: checkAutolinking,
  'Bridge functions': checkBridgeFunctions
}

for (const [name, findProblems] of Object.entries(checks)) {
  const problems = findProblems()
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${name}`)
  for (const problem of problems) console.log(`       ${problem}`)
  if (problems.length > 0) process.exitCode = 1
}
