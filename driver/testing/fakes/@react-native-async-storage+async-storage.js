// The library's own in-memory storage.
module.exports = require('@react-native-async-storage/async-storage/jest/async-storage-mock');
