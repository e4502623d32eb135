const blockedPermissions = require("./plugins/blockedPermissions");
const withBackupExclusion = require("./plugins/withBackupExclusion");
const withFirebaseConfigure = require("./plugins/withFirebaseConfigure");
const privacyManifest = require("./plugins/privacyManifest.json");
const { version } = require("./package.json");

const APPLICATION_ID = "app.limbwise";

const API_URL = process.env.API_URL;
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICE_INFO_PLIST = process.env.GOOGLE_SERVICE_INFO_PLIST;

if (API_URL && !API_URL.startsWith("https://")) {
  throw new Error(`API_URL must start with https://, got ${API_URL}`);
}

// Firebase's plugins fail without their configuration files.
const hasFirebase = Boolean(GOOGLE_SERVICES_JSON && GOOGLE_SERVICE_INFO_PLIST);
const firebasePlugins = hasFirebase
  ? [
      ["@react-native-firebase/app", { ios: { disableSPM: true } }],
      "@react-native-firebase/crashlytics",
      withFirebaseConfigure,
      ["expo-build-properties", { ios: { useFrameworks: "static" } }],
    ]
  : [];

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Limbwise",
  slug: "limbwise",
  scheme: "limbwise",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICE_INFO_PLIST,
    config: { usesNonExemptEncryption: false },
    privacyManifests: privacyManifest,
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon-monochrome.png",
      backgroundColor: "#10201D",
    },
    blockedPermissions,
  },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 160,
        backgroundColor: "#F1EEE8",
        dark: { image: "./assets/images/splash-icon-dark.png", backgroundColor: "#101316" },
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Limbwise uses the photo or video you choose to show an exercise.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      "expo-notifications",
      {
        icon: "./assets/images/notification-icon.png",
        color: "#09705A",
        // Every notification is local, so the app needs no push entitlement.
        enableRemoteNotifications: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    "@react-native-community/datetimepicker",
    "expo-localization",
    withBackupExclusion,
    ...firebasePlugins,
  ],
  extra: { apiUrl: API_URL, hasFirebase },
};
