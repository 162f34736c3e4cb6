import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';

interface LocalStorageOptions {
  /** The limit of AsyncStorage's database on Android. The library's default is 6. */
  databaseSizeMb: number;
}

const RULES_RESOURCE_NAME = 'data_extraction_rules';

const withDatabaseSize: ConfigPlugin<LocalStorageOptions> = (config, { databaseSizeMb }) =>
  withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(databaseSizeMb),
    );
    return modConfig;
  });

const withExtractionRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        join(projectRoot, `plugins/localStorage/${RULES_RESOURCE_NAME}.xml`),
        join(platformProjectRoot, `app/src/main/res/xml/${RULES_RESOURCE_NAME}.xml`),
      );
      return modConfig;
    },
  ]);

const withExtractionRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });

/** Sizes the Android database for a full chat history, and keeps it on the phone. */
const withLocalStorage: ConfigPlugin<LocalStorageOptions> = (config, options) =>
  withPlugins(config, [
    [withDatabaseSize, options],
    withExtractionRulesFile,
    withExtractionRulesAttribute,
  ]);

export default withLocalStorage;
