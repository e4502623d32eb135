const {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  extra,
} = require("../app.config");

// Icons, permissions and plugins are compiled into the phone app from the root configuration.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  extra,
  platforms: ["ios", "android", "web"],
  web: { bundler: "metro", output: "single", favicon: "../assets/images/favicon.png" },
};
