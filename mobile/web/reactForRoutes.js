// metro.config.js gives this to expo-router in place of React, so that routes load through `onDemand`.
module.exports = { ...require('react'), lazy: require('./lazyRoute').lazyRoute };
