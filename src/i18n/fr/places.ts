import type { places as english } from '../en/places';
import type { Translation } from '../translation';

export const places: Translation<typeof english> = {
  picker: {
    photo: { title: 'Ajouter une photo', camera: 'Prendre une photo' },
    video: { title: 'Ajouter une vidéo', camera: 'Filmer' },
    library: 'Choisir dans la galerie',
    denied: {
      camera: 'L’accès à la caméra est désactivé. Tu peux quand même choisir dans ta galerie.',
      library: 'L’accès à la galerie est désactivé. Autorise-le dans les réglages du téléphone.',
    },
    unavailable: {
      camera: 'La caméra n’est pas disponible. Choisis dans ta galerie.',
      library: 'Impossible d’ouvrir ta galerie. Réessaie.',
    },
  },
};
