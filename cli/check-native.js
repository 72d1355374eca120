// Checks the native projects as far as is possible without Xcode or the Android SDK.
// Each check returns an array of error messages.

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

for (const [name, runCheck] of Object.entries(checks)) {
  const errors = runCheck()
  console.log(`${errors.length === 0 ? 'ok  ' : 'FAIL'} ${name}`)
  for (const error of errors) console.log(`       ${error}`)
  if (errors.length > 0) process.exitCode = 1
}
