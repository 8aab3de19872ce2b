import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const EXCLUDE_DATABASE = `
    // The flag is on the folder, so that it covers the database's journal too.
    do {
      var folder = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try folder.setResourceValues(values)
    } catch {
      NSLog("The database could not be excluded from backup: %@", error.localizedDescription)
    }
`;

/** Runs at every launch. Prebuild fails if the template loses the anchor. */
const withNoICloudBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'no-icloud-backup',
      comment: '//',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DATABASE,
      anchor: /let delegate = ReactNativeDelegate/,
      offset: 0,
    }).contents;
    return mod;
  });

export default withNoICloudBackup;
