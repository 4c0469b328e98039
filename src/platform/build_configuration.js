import {NativeModules} from 'react-native';

/** The value of DAYLEAF_PROMPT_SERVER_URL when the app was built. */
export function getPromptServerUrl() {
  return NativeModules.DayleafBuildConfiguration.getConstants().promptServerUrl;
}
