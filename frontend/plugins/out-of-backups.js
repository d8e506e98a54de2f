const { withAndroidManifest, withAppDelegate, withDangerousMod, AndroidConfig } = require('expo/config-plugins');
const fs = require('node:fs');
const path = require('node:path');

const LAUNCH_ENDS = '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';
const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var backupRule = URLResourceValues()
    backupRule.isExcludedFromBackup = true
    try? documents.setResourceValues(backupRule)
`;

const NOTHING = ['root', 'file', 'database', 'sharedpref']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');
const EXTRACTION_RULES = `<data-extraction-rules><cloud-backup>${NOTHING}</cloud-backup><device-transfer>${NOTHING}</device-transfer></data-extraction-rules>`;

function excludeDocuments(appDelegate) {
  if (appDelegate.includes(EXCLUDE_DOCUMENTS)) return appDelegate;
  if (!appDelegate.includes(LAUNCH_ENDS))
    throw new Error('AppDelegate has changed, so the app’s data cannot be kept out of backups.');
  return appDelegate.replace(LAUNCH_ENDS, EXCLUDE_DOCUMENTS + LAUNCH_ENDS);
}

/** iOS has no setting for this, and from Android 12 `allowBackup` no longer covers transfer to a new phone. */
module.exports = (config) => {
  withAppDelegate(config, (mod) => ({
    ...mod,
    modResults: { ...mod.modResults, contents: excludeDocuments(mod.modResults.contents) },
  }));
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:dataExtractionRules'] =
      '@xml/no_backup';
    return mod;
  });
  return withDangerousMod(config, [
    'android',
    (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      fs.mkdirSync(folder, { recursive: true });
      fs.writeFileSync(path.join(folder, 'no_backup.xml'), EXTRACTION_RULES);
      return mod;
    },
  ]);
};

module.exports.excludeDocuments = excludeDocuments;
