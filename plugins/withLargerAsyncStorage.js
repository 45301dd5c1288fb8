const { withGradleProperties } = require('expo/config-plugins');

const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '50' };

/** Android's AsyncStorage holds 6 MB by default, which a few large schedules would fill. */
module.exports = function withLargerAsyncStorage(config) {
  return withGradleProperties(config, (modConfig) => {
    const otherProperties = modConfig.modResults.filter(({ key }) => key !== SIZE_PROPERTY.key);
    return { ...modConfig, modResults: [...otherProperties, SIZE_PROPERTY] };
  });
};
