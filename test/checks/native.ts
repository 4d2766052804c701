// The checks of android/ and ios/ that need neither SDK. They do not compile anything.
// Run it with --liftoff-only: V8's optimizing compiler runs out of memory on the Swift grammar.
import { checkAndroidReferences } from './androidProject';
import { checkAutolinking, checkTurboModules } from './nativeModules';
import { checkSourceSyntax, checkXmlSyntax } from './nativeSyntax';
import { reportCheck } from './repository';
import { checkInfoPlist, checkXcodeProject } from './xcodeProject';

reportCheck('Swift, Objective-C and Kotlin syntax', await checkSourceSyntax());
reportCheck('XML and property list syntax', checkXmlSyntax());
reportCheck('Xcode project files', checkXcodeProject());
reportCheck('Info.plist fonts, settings and translations', checkInfoPlist());
reportCheck('Android resource and class references', checkAndroidReferences());
reportCheck('Autolinking', checkAutolinking());
reportCheck('TurboModules against their generated specs', checkTurboModules());
