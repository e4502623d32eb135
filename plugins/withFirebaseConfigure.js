const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

const CONFIGURE_CALL = "FirebaseApp.configure()";

/**
 * Starts Firebase on iOS. Firebase's own plugin adds the import, but finds no place for the call
 * in this SDK's AppDelegate and only warns.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withFirebaseConfigure(config) {
  return withAppDelegate(config, (appDelegateConfig) => {
    const appDelegate = appDelegateConfig.modResults;
    if (!appDelegate.contents.includes(CONFIGURE_CALL)) {
      appDelegate.contents = CodeGenerator.mergeContents({
        tag: "firebase-configure",
        src: appDelegate.contents,
        newSrc: `    ${CONFIGURE_CALL}`,
        anchor: /let delegate = ReactNativeDelegate\(\)/,
        offset: 0,
        comment: "//",
      }).contents;
    }
    return appDelegateConfig;
  });
};
