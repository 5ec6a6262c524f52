const { version } = require("../package.json");

/** The preview has no native project, so it needs none of the root config's plugins or native settings. */
module.exports = {
  name: "Fallow",
  slug: "fallow",
  scheme: "fallow",
  version,
  platforms: ["ios", "android", "web"],
  userInterfaceStyle: "automatic",
  web: { output: "single", favicon: require.resolve("../assets/images/splash-icon.png") },
  extra: { router: { sitemap: false } },
};
