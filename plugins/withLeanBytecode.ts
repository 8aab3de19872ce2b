import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

/** Given a source map to write, Hermes leaves its debugging tables out of the app. Android's build does so by default. */
const withLeanBytecode: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    mod.modResults.addBuildProperty('SOURCEMAP_FILE', '"$(TEMP_DIR)/main.jsbundle.map"', 'Release');
    return mod;
  });

export default withLeanBytecode;
