import {
  IOSConfig,
  withXcodeProject,
  type ConfigPlugin,
  type XcodeProject,
} from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';

const PHRASES_FILE_NAME = 'AppShortcuts.strings';
const LOCALES = ['en', 'zh-Hans'];

/** Adds the translations as one variant group, which is how Xcode records a localized file. */
function addPhraseFiles(project: XcodeProject, groupName: string, directory: string): void {
  const { fileRef: variantGroupKey } = project.addLocalizationVariantGroup(PHRASES_FILE_NAME);
  project.addToPbxGroup(variantGroupKey, project.findPBXGroupKey({ name: groupName }));
  for (const locale of LOCALES) {
    project.addKnownRegion(locale);
    project.addFile(`${directory}/${locale}.lproj/${PHRASES_FILE_NAME}`, variantGroupKey);
  }
}

/** Adds plugins/appShortcut to the app target. Xcode does not extract App Intents from a pod. */
const withAppShortcut: ConfigPlugin = (config) =>
  withXcodeProject(config, async (modConfig) => {
    const project = modConfig.modResults;
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const groupName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    const directory = `${groupName}/AppShortcut`;
    const filepath = `${directory}/OpenChatIntent.swift`;

    await cp(join(projectRoot, 'plugins/appShortcut'), join(platformProjectRoot, directory), {
      recursive: true,
    });
    if (!project.hasFile(filepath)) {
      IOSConfig.XcodeUtils.addBuildSourceFileToGroup({ filepath, groupName, project });
      addPhraseFiles(project, groupName, directory);
    }
    return modConfig;
  });

export default withAppShortcut;
