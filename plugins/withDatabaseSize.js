const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Sets the size limit of AsyncStorage's Android database. Its default of 6 MB is one import. */
module.exports = function withDatabaseSize(config, { sizeInMegabytes }) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [
      ...modConfig.modResults.filter(({ key }) => key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(sizeInMegabytes) },
    ];
    return modConfig;
  });
};
