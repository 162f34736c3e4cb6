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
  const variantGroupKey = project.pbxCreateVariantGroup(PHRASES_FILE_NAME);
  project.addToPbxGroup(variantGroupKey, project.findPBXGroupKey({ name: groupName }));
  for (const locale of LOCALES) {
    const path = `${directory}/${locale}.lproj/${PHRASES_FILE_NAME}`;
    const { fileRef } = project.addFile(path, variantGroupKey);
    project.pbxFileReferenceSection()[fileRef].name = `"${locale}"`;
    project.addKnownRegion(locale);
  }

  const buildFile = {
    uuid: project.generateUuid(),
    fileRef: variantGroupKey,
    basename: PHRASES_FILE_NAME,
    group: 'Resources',
  };
  project.addToPbxBuildFileSection(buildFile);
  project.addToPbxResourcesBuildPhase(buildFile);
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
