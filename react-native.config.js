const { extra } = require("./app.config");

const UNLINKED = { platforms: { ios: null, android: null } };

// Firebase's iOS build steps fail without its configuration file, so such a build leaves it out.
module.exports = {
  dependencies: extra.hasFirebase
    ? {}
    : { "@react-native-firebase/app": UNLINKED, "@react-native-firebase/crashlytics": UNLINKED },
};
