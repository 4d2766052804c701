import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { SoundName, Sounds } from '../services/feedback';

function selectMixingCategory(): void {
  if (Platform.OS === 'ios') {
    // Ambient always mixes. With `mixWithOthers`, the library adds a Bluetooth option that iOS
    // accepts only for recording categories.
    Sound.setCategory('Ambient', false);
  } else {
    Sound.setCategory('Playback', true);
  }
}

export function createSounds(): Sounds {
  // Loading a sound activates the audio session, and iOS's default category stops other audio.
  selectMixingCategory();
  const sounds: Record<SoundName, Sound> = {
    countdown: new Sound('countdown.wav', Sound.MAIN_BUNDLE),
    timerEnd: new Sound('timer_end.wav', Sound.MAIN_BUNDLE),
  };
  return {
    play(name) {
      // The video player changes the category.
      selectMixingCategory();
      sounds[name].play();
    },
  };
}
