import type { Translation } from '../translation';

export const zones: Translation['zones'] = {
  map: 'Bölge haritası',
  new: 'Yeni bölge',
  empty: {
    title: 'Henüz bölge yok',
    message: 'Bir birimin sorumlu olduğu alanı çizin. İçindeki araçlar o birime ait olur.',
  },
  needsUnit: {
    title: 'Önce bir birim oluşturun',
    message: 'Her bölge bir birime aittir.',
    action: 'Birimleri aç',
  },
  editor: {
    map: 'Bölgenin şekli',
    corners: '{{count}} köşe',
    hint: {
      draw: 'Alanın çevresini dolaşarak haritada her köşeye dokunun.',
      edit: 'Taşımak veya kaldırmak için köşeye, köşe eklemek için küçük noktaya dokunun.',
      move: 'Köşenin taşınacağı yere dokunun.',
      zoomIn: 'Köşeleri düzenlemek için yakınlaştırın.',
    },
    undo: 'Geri al',
    tapCentre: 'Artının olduğu yeri seç',
    removeCorner: 'Köşeyi kaldır',
    next: 'Adlandır ve kaydet',
    details: 'Ad ve birim',
    name: 'Ad',
    unit: 'Birim',
    save: 'Bölgeyi kaydet',
    saved: 'Bölge kaydedildi',
    delete: 'Bölgeyi sil',
    deleteQuestion: '{{name}} silinsin mi?',
    deleteMessage:
      'Araçları, onları kapsayan başka bir bölge varsa oraya geçer. Kalanlar birimde, “Bölge dışı” altında durur.',
    deleted: 'Bölge silindi',
  },
};
