const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

const EXCLUSION_SOURCE = `    do {
      var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not exclude the document directory from backups: %@", error.localizedDescription)
    }`;

/**
 * Keeps the document directory, which holds cached health records, out of iOS backups.
 * expo-file-system has no option for this. AsyncStorage excludes its own directory.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withBackupExclusion(config) {
  return withAppDelegate(config, (appDelegateConfig) => {
    const appDelegate = appDelegateConfig.modResults;
    appDelegate.contents = CodeGenerator.mergeContents({
      tag: "backup-exclusion",
      src: appDelegate.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return appDelegateConfig;
  });
};
