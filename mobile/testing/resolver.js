const resolve = require('react-native/jest/resolver');

// Worklets' `.native` files need the real runtime.
module.exports = (request, options) => {
  const inWorklets = `${options.basedir} ${request}`.includes('react-native-worklets');
  const extensions = inWorklets
    ? options.extensions?.filter((each) => !each.includes('native'))
    : options.extensions;
  return resolve(request, { ...options, extensions });
};
