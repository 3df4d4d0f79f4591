const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// ML Kit uploads usage metrics through Google's datatransport library, which finds its upload
// backend through this service. Without the service, the library drops each event.
const DISCOVERY_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/** An Expo config plugin that removes `DISCOVERY_SERVICE` from the merged Android manifest. */
module.exports = (appConfig) =>
  withAndroidManifest(appConfig, (config) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      ({ $ }) => $['android:name'] !== DISCOVERY_SERVICE,
    );
    application.service = [
      ...otherServices,
      { $: { 'android:name': DISCOVERY_SERVICE, 'tools:node': 'remove' } },
    ];
    return config;
  });
