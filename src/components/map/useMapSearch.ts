import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

export interface SearchControls {
  isOpen: boolean;
  text: string;
  setText(text: string): void;
  openSearch(): void;
  closeSearch(): void;
}

/** The state of the search that covers the map. Android's back button closes it. */
export function useMapSearch(): SearchControls {
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');

  const closeSearch = useCallback(() => {
    Keyboard.dismiss();
    setIsOpen(false);
    setText('');
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isOpen || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        closeSearch();
        return true;
      });
      return () => subscription.remove();
    }, [isOpen, closeSearch]),
  );

  return { isOpen, text, setText, openSearch: () => setIsOpen(true), closeSearch };
}
