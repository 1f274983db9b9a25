// Jest loads React Native and the app again for every test file, so these suites share one.
import './account-suite';
import './capture-suite';
import './sharing-suite';
import './vault-suite';
