const { withAppBuildGradle, withEntitlementsPlist } = require('expo/config-plugins');

const TEMPLATE_SIGNING = /(release \{[^{}]*?signingConfig signingConfigs\.)debug/;

// Read as Gradle runs, so that no password is written into the project.
const RELEASE_KEY = `signingConfigs {
        release {
            def keystore = System.getenv('ANDROID_KEYSTORE')
            storeFile keystore ? file(keystore) : null
            storePassword System.getenv('ANDROID_KEYSTORE_PASSWORD')
            keyAlias System.getenv('ANDROID_KEY_ALIAS')
            keyPassword System.getenv('ANDROID_KEY_PASSWORD')
        }`;

/** The template signs a release with the debug key, which everybody has. With no key of its own, it now fails. */
function signWithOwnKey(gradle) {
  if (gradle.includes(RELEASE_KEY)) return gradle;
  if (!TEMPLATE_SIGNING.test(gradle)) throw new Error('build.gradle has changed, so the release key cannot be set.');
  return gradle.replace(TEMPLATE_SIGNING, '$1release').replace('signingConfigs {', RELEASE_KEY);
}

module.exports = (config) => {
  withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = signWithOwnKey(mod.modResults.contents);
    return mod;
  });
  // expo-notifications asks for remote pushes. The app takes none, and a free Apple account cannot sign for them.
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};

module.exports.signWithOwnKey = signWithOwnKey;
