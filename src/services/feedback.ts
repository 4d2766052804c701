export type HapticPattern = 'selection' | 'success' | 'alert';

export interface Haptics {
  trigger(pattern: HapticPattern): void;
}

export type SoundName = 'countdown' | 'timerEnd';

export interface Sounds {
  /** Mixes with other audio, so the athlete's music keeps playing. */
  play(name: SoundName): void;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}
