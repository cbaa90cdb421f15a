import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

/** The database and the thumbnails are in Documents. No Expo library can set this flag on it. */
const EXCLUDE_DOCUMENTS = `    var documents = URL.documentsDirectory
    var backup = URLResourceValues()
    backup.isExcludedFromBackup = true
    try? documents.setResourceValues(backup)`;

const withoutCloudBackup: ConfigPlugin = (config) =>
  withAppDelegate({ ...config, android: { ...config.android, allowBackup: false } }, (ios) => {
    // This throws, and so stops the build, if a new template no longer has the anchor.
    ios.modResults.contents = CodeGenerator.mergeContents({
      tag: 'lorito-no-backup',
      src: ios.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return ios;
  });

export default withoutCloudBackup;
