import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** A setting that the platform does not use, or that is unset, is an empty string. */
export type BuildSettings = {
  apiUrl: string;
  appleServiceId: string;
  googleIosClientId: string;
  googleWebClientId: string;
};

export interface Spec extends TurboModule {
  getSettings(): BuildSettings;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TractionBuildSettings');
