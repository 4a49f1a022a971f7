const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

// src/device/vault.ts keeps each user's database and files below this directory.
const SWIFT_CODE = `    var vaultsUrl = URL.documentsDirectory.appending(path: "vaults")
    var backupExclusion = URLResourceValues()
    backupExclusion.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: vaultsUrl, withIntermediateDirectories: true)
    try? vaultsUrl.setResourceValues(backupExclusion)

`;

/** Keeps the app's data out of iCloud and computer backups. expo-file-system has no call for this. */
module.exports = function withBackupExclusion(config) {
  return withAppDelegate(config, (appDelegateConfig) => {
    const source = appDelegateConfig.modResults.contents;
    if (!source.includes(ANCHOR)) throw new Error(`AppDelegate.swift lacks the line: ${ANCHOR}`);
    if (!source.includes(SWIFT_CODE))
      appDelegateConfig.modResults.contents = source.replace(ANCHOR, SWIFT_CODE + ANCHOR);
    return appDelegateConfig;
  });
};
