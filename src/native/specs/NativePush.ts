import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativePushMessage = { title: string; body: string; link?: string; wasTapped: boolean };

export interface Spec extends TurboModule {
  /** Resolves to the raw APNs or FCM token. */
  getToken(): Promise<string>;
  /** Empties the queue in which messages wait, because a tap can arrive before JavaScript runs. */
  dequeueMessages(): Promise<NativePushMessage[]>;
  readonly onMessageEnqueued: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TractionPush');
