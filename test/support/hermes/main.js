import './timers';
import './deviceGlobals';
import '../../../src/platform/installGlobals';
// metro.config.js resolves this name to the `entryPath` of `runOnHermes`.
import 'hermes-entry';
