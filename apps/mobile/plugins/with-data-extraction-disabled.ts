import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

const RULES_NAME = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/**
 * From Android 12, `allowBackup="false"` does not prevent a device-to-device transfer,
 * which would copy the app's data without its Keystore keys.
 */
const withDataExtractionDisabled: ConfigPlugin = (config) => withRulesFile(withRulesAttribute(config));

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return manifestConfig;
  });

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (projectConfig) => {
      const rules = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
      await XML.writeXMLAsync({
        path: `${projectConfig.modRequest.platformProjectRoot}/app/src/main/res/xml/${RULES_NAME}.xml`,
        xml: { 'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules } },
      });
      return projectConfig;
    },
  ]);

export default withDataExtractionDisabled;
